"""The production entry: `python -m app`."""

from app.serving import serve
from app.settings import Settings, load_settings

if __name__ == "__main__":
    serve("app.production:create_production_app", load_settings(Settings))
