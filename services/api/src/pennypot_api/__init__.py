"""Recipe import and recipe generation for the Pennypot app."""
