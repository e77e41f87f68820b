import pytest

from tests.accounts.requests import post_login, post_refresh, post_wrong_passwords
from tests.commands import run_command
from tests.factories import create_agent


def get_printed_password(result):
    return result.output.split()[-1]


def test_created_account_signs_in_with_the_printed_password(anonymous_client):
    result = run_command("accounts", "create", "ops-7", "Ngozi Eze", "--role", "reviewer")

    response = post_login(anonymous_client, "OPS-7", get_printed_password(result))

    assert response.json["account"]["role"] == "reviewer"


def test_create_refuses_an_agent_code_that_is_in_use(agent):
    result = run_command("accounts", "create", agent.agent_code.lower(), "Ngozi Eze")

    assert result.exit_code == 1
    assert f"agent_code {agent.agent_code} is already in use" in result.output


def test_create_refuses_a_blank_name():
    result = run_command("accounts", "create", "AG-7", "  ")

    assert result.exit_code == 2
    assert "Invalid value for 'DISPLAY_NAME'" in result.output


def test_list_shows_the_status_of_each_account(anonymous_client, agent, reviewer):
    former_agent = create_agent()
    run_command("accounts", "deactivate", former_agent.agent_code)
    post_wrong_passwords(anonymous_client, agent.agent_code, 5)

    rows = [line.split() for line in run_command("accounts", "list").output.splitlines()[1:]]

    assert {row[0]: row[2] for row in rows} == {
        agent.agent_code: "locked",
        reviewer.agent_code: "active",
        former_agent.agent_code: "deactivated",
    }


def test_reset_password_lets_a_locked_agent_sign_in(anonymous_client, agent):
    post_wrong_passwords(anonymous_client, agent.agent_code, 5)

    password = get_printed_password(run_command("accounts", "reset-password", agent.agent_code))

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 200


@pytest.mark.parametrize("command", ["reset-password", "deactivate"])
def test_command_revokes_the_sessions_permanently(anonymous_client, agent, tokens, command):
    run_command("accounts", command, agent.agent_code)
    run_command("accounts", "reactivate", agent.agent_code)

    assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 401


@pytest.mark.parametrize("command", ["reset-password", "deactivate"])
def test_command_makes_the_old_password_fail(anonymous_client, agent, password, command):
    run_command("accounts", command, agent.agent_code)

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 401


def test_unlock_ends_the_lockout(anonymous_client, agent, password):
    post_wrong_passwords(anonymous_client, agent.agent_code, 5)

    run_command("accounts", "unlock", agent.agent_code)

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 200


def test_reactivate_allows_sign_in_again(anonymous_client, agent, password):
    run_command("accounts", "deactivate", agent.agent_code)

    run_command("accounts", "reactivate", agent.agent_code)

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 200


@pytest.mark.parametrize("command", ["reset-password", "unlock", "deactivate", "reactivate"])
def test_command_names_an_unknown_agent_code(command):
    result = run_command("accounts", command, "ag-404")

    assert (result.exit_code, result.output) == (1, "Error: no account has agent_code AG-404\n")
