"""Production entry point for gunicorn and the flask command."""

from lotmark.app import create_app

app = create_app()
