"""Entry points and stand-ins for development and tests. Production never imports them."""
