"""The admin command: `python -m app.admin`."""

from app.admin.cli import main

if __name__ == "__main__":
    main()
