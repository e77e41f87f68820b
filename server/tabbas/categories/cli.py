import click
from flask.cli import AppGroup

from tabbas.categories.service import add_category, list_categories, rename_category
from tabbas.command_line import open_command_transaction, parse_name, print_table

commands = AppGroup("categories", help="Service categories.")


@commands.command("list")
def run_list() -> None:
    """List every category with its id."""
    rows = [(category.id, category.group_name, category.name) for category in list_categories()]
    print_table(["ID", "GROUP", "NAME"], rows)


@commands.command("add")
@click.argument("name", type=parse_name)
@click.option(
    "--group", "group_name", type=parse_name, metavar="NAME", default="Other", show_default=True
)
def run_add(name: str, group_name: str) -> None:
    """Add a category. Devices receive it with their next pull."""
    with open_command_transaction():
        category = add_category(name, group_name)
    click.echo(f"Added {category.id}.")


@commands.command("rename")
@click.argument("category_id")
@click.argument("name", type=parse_name)
def run_rename(category_id: str, name: str) -> None:
    """Change the name of a category."""
    with open_command_transaction():
        rename_category(category_id, name)
    click.echo(f"Renamed {category_id} to {name}.")
