from typing import Annotated

import typer
from pydantic import ValidationError

from tamarack.accounts.models import Role
from tamarack.accounts.schemas import NewAccount
from tamarack.accounts.staff import create_user_with_password
from tamarack.database import open_transaction
from tamarack.errors import FieldError
from tamarack.validation_messages import describe_validation_error

commands = typer.Typer()


@commands.command("create-admin")
def create_admin(
    email: Annotated[str, typer.Option(prompt=True)],
    name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[
        str,
        typer.Option(
            prompt=True,
            confirmation_prompt=True,
            hide_input=True,
            envvar="ADMIN_PASSWORD",
            help="Omit it to be asked, which keeps it out of the shell's history.",
        ),
    ],
) -> None:
    """Create an admin account, which can then invite the rest of the staff."""
    try:
        account = NewAccount(email=email, name=name, role=Role.ADMIN, password=password)
        with open_transaction() as session:
            create_user_with_password(session, account)
    except ValidationError as error:
        first_error = error.errors()[0]
        message = describe_validation_error(first_error)
        raise typer.BadParameter(message, param_hint=f"--{first_error['loc'][0]}") from error
    except FieldError as error:
        raise typer.BadParameter(error.message, param_hint=f"--{error.field}") from error
    typer.echo(f"Created the admin {account.email}.")
