"""Identifiers that are the same in the App Store and on Google Play."""

APPLICATION_ID = "app.pennypot.mobile"
PLUS_PRODUCT_IDS = frozenset(("pennypot.plus.individual.monthly", "pennypot.plus.family.monthly"))
