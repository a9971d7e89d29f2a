"""The development entry point and its stand-ins. Production code never imports this."""
