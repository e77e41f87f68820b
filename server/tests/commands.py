from flask import current_app

from tabbas.extensions import db


def run_command(*arguments):
    """Run a flask command in its own database session, as a separate process would."""
    db.session.commit()
    with current_app.app_context():
        result = current_app.test_cli_runner().invoke(
            args=[str(argument) for argument in arguments], catch_exceptions=False
        )
    db.session.expire_all()
    return result
