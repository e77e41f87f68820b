"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "audit_event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_event")),
    )
    op.create_index(op.f("ix_audit_event_actor_id"), "audit_event", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_event_occurred_at"), "audit_event", ["occurred_at"], unique=False
    )
    op.create_index(op.f("ix_audit_event_subject_id"), "audit_event", ["subject_id"], unique=False)
    op.create_table(
        "category",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category")),
        sa.UniqueConstraint("name", name=op.f("uq_category_name")),
    )
    op.create_table(
        "erased_media",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("media_id", name=op.f("pk_erased_media")),
    )
    op.create_table(
        "failure_counter",
        sa.Column("agent_code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("agent_code_hash", name=op.f("pk_failure_counter")),
    )
    op.create_table(
        "partner_alert",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_alert")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "territory",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory")),
    )
    op.create_table(
        "tombstone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "provider_erased",
                "provider_moved",
                "package_deleted",
                "revisit_deleted",
                name="tombstonekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("audience_id", sa.Uuid(), nullable=True),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstone")),
    )
    op.create_index(
        op.f("ix_tombstone_audience_id_change_seq"),
        "tombstone",
        ["audience_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("agent", "reviewer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("agent_code", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=True),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_account_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("agent_code", name=op.f("uq_account_agent_code")),
    )
    op.create_index(op.f("ix_account_territory_id"), "account", ["territory_id"], unique=False)
    op.create_table(
        "place",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("category_id", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_place_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place")),
    )
    op.create_index(
        "ix_place_category_id_position",
        "place",
        ["category_id", sa.literal_column("point(lat, lng)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "agent_activity",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["account.id"], name=op.f("fk_agent_activity_agent_id")
        ),
        sa.PrimaryKeyConstraint("agent_id", name=op.f("pk_agent_activity")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_auth_session_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False
    )
    op.create_table(
        "lookup_usage",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("lookup_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["account.id"], name=op.f("fk_lookup_usage_agent_id")
        ),
        sa.PrimaryKeyConstraint("agent_id", "day", name=op.f("pk_lookup_usage")),
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_message_agent_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["account.id"], name=op.f("fk_message_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
    )
    op.create_index(
        op.f("ix_message_agent_id_change_seq"), "message", ["agent_id", "change_seq"], unique=False
    )
    op.create_index(
        op.f("ix_message_agent_id_sequence"), "message", ["agent_id", "sequence"], unique=False
    )
    op.create_table(
        "progress_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "added",
                "visited",
                "submitted",
                "approved",
                "approved_first_time",
                "rejected",
                "returned",
                name="progresskind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("reason_code", sa.Text(), nullable=True),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["account.id"], name=op.f("fk_progress_event_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_progress_event_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_progress_event")),
    )
    op.create_index(
        op.f("ix_progress_event_agent_id_change_seq"),
        "progress_event",
        ["agent_id", "change_seq"],
        unique=False,
    )
    op.create_index(
        op.f("ix_progress_event_kind_day"),
        "progress_event",
        ["kind", "day"],
        unique=False,
        postgresql_include=["agent_id", "territory_id"],
    )
    op.create_index(
        op.f("ix_progress_event_provider_id_kind"),
        "progress_event",
        ["provider_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind <> 'returned'"),
    )
    op.create_table(
        "provider",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("former_territory_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "pin_source",
            sa.Enum(
                "gps", "map", "place", "check_in", name="pinsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("pin_moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("external_place_id", sa.Text(), nullable=True),
        sa.Column("category_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "prospect",
                "in_progress",
                "onboarded",
                "rejected",
                name="providerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active_agent_id", sa.Uuid(), nullable=True),
        sa.Column("deletion_requested", sa.Boolean(), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["active_agent_id"], ["account.id"], name=op.f("fk_provider_active_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["account.id"], name=op.f("fk_provider_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_provider_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider")),
    )
    op.create_index(op.f("ix_provider_created_by"), "provider", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_provider_external_place_id"), "provider", ["external_place_id"], unique=False
    )
    op.create_index(op.f("ix_provider_lat_lng"), "provider", ["lat", "lng"], unique=False)
    op.create_index(op.f("ix_provider_phone"), "provider", ["phone"], unique=False)
    op.create_index(
        op.f("ix_provider_search_text"),
        "provider",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_provider_short_search_term",
        "provider",
        ["search_text"],
        unique=False,
        postgresql_include=["id"],
    )
    op.create_index(
        op.f("ix_provider_territory_id_change_seq"),
        "provider",
        ["territory_id", "change_seq"],
        unique=False,
    )
    op.create_index(op.f("ix_provider_updated_at"), "provider", ["updated_at"], unique=False)
    op.create_table(
        "push_receipt",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied",
                "stale",
                "refused",
                "erased",
                name="pushstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("error", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["account.id"], name=op.f("fk_push_receipt_agent_id")
        ),
        sa.PrimaryKeyConstraint("agent_id", "item_id", "operation", name=op.f("pk_push_receipt")),
    )
    op.create_table(
        "target",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("target_count", sa.Integer(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_target_agent_id")),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_target_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_target")),
        sa.UniqueConstraint("agent_id", "month", name=op.f("uq_target_agent_id_month")),
    )
    op.create_index(op.f("ix_target_month"), "target", ["month"], unique=False)
    op.create_table(
        "territory_assignment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["account.id"], name=op.f("fk_territory_assignment_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_territory_assignment_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_assignment")),
    )
    op.create_index(
        op.f("ix_territory_assignment_agent_id"), "territory_assignment", ["agent_id"], unique=False
    )
    op.create_index(
        op.f("ix_territory_assignment_territory_id"),
        "territory_assignment",
        ["territory_id"],
        unique=False,
    )
    op.create_table(
        "thread",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("reviewer_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["account.id"], name=op.f("fk_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thread")),
    )
    op.create_table(
        "deletion_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "erased", "declined", name="deletionstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["account.id"], name=op.f("fk_deletion_request_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_deletion_request_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["account.id"], name=op.f("fk_deletion_request_requested_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_request")),
    )
    op.create_index(
        op.f("ix_deletion_request_provider_id"), "deletion_request", ["provider_id"], unique=False
    )
    op.create_index(op.f("ix_deletion_request_state"), "deletion_request", ["state"], unique=False)
    op.create_table(
        "revisit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_revisit_agent_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_revisit_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revisit")),
    )
    op.create_index(
        op.f("ix_revisit_agent_id_change_seq"), "revisit", ["agent_id", "change_seq"], unique=False
    )
    op.create_index(op.f("ix_revisit_provider_id"), "revisit", ["provider_id"], unique=False)
    op.create_table(
        "visit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("pin_lat", sa.Double(), nullable=False),
        sa.Column("pin_lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("inside_territory", sa.Boolean(), nullable=False),
        sa.Column("is_mocked", sa.Boolean(), nullable=True),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.Column("flag_reason", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_visit_agent_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_visit_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territory.id"], name=op.f("fk_visit_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit")),
    )
    op.create_index(op.f("ix_visit_agent_id_at"), "visit", ["agent_id", "at"], unique=False)
    op.create_index(op.f("ix_visit_provider_id"), "visit", ["provider_id"], unique=False)
    op.create_index(
        op.f("ix_visit_territory_id_change_seq"),
        "visit",
        ["territory_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "package",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("onboarding_visit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "ready",
                "queued",
                "submitted",
                "in_review",
                "approved",
                "rejected",
                "returned",
                name="packagestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("bvn", sa.LargeBinary(), nullable=False),
        sa.Column("nin", sa.LargeBinary(), nullable=False),
        sa.Column("bvn_hash", sa.Text(), nullable=False),
        sa.Column("nin_hash", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("dob", sa.LargeBinary(), nullable=False),
        sa.Column("cac_number", sa.Text(), nullable=True),
        sa.Column("category_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("consent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consent_notice_version", sa.Text(), nullable=False),
        sa.Column("signature_media_id", sa.Uuid(), nullable=False),
        sa.Column(
            "verification",
            sa.Enum(
                "pending",
                "match",
                "mismatch",
                "error",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("clock_skew_seconds", sa.BigInteger(), nullable=False),
        sa.Column("risk_signal_count", sa.Integer(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_reason", sa.Text(), nullable=True),
        sa.Column("review_steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_package_agent_id")),
        sa.ForeignKeyConstraint(
            ["onboarding_visit_id"], ["visit.id"], name=op.f("fk_package_onboarding_visit_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_package_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["account.id"], name=op.f("fk_package_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"], name=op.f("fk_package_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_package")),
    )
    op.create_index(
        op.f("ix_package_agent_id_change_seq"), "package", ["agent_id", "change_seq"], unique=False
    )
    op.create_index(op.f("ix_package_bvn_hash"), "package", ["bvn_hash"], unique=False)
    op.create_index(op.f("ix_package_cac_number"), "package", ["cac_number"], unique=False)
    op.create_index(op.f("ix_package_nin_hash"), "package", ["nin_hash"], unique=False)
    op.create_index(
        op.f("ix_package_onboarding_visit_id"), "package", ["onboarding_visit_id"], unique=False
    )
    op.create_index(op.f("ix_package_provider_id"), "package", ["provider_id"], unique=False)
    op.create_index(
        "ix_package_review_queue",
        "package",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("state IN ('submitted', 'in_review')"),
    )
    op.create_index(
        op.f("ix_package_state_submitted_at"), "package", ["state", "submitted_at"], unique=False
    )
    op.create_index(op.f("ix_package_submitted_at"), "package", ["submitted_at"], unique=False)
    op.create_index(op.f("ix_package_visit_id"), "package", ["visit_id"], unique=False)
    op.create_index(
        "uq_package_submitted_provider_id",
        "package",
        ["provider_id"],
        unique=True,
        postgresql_where=sa.text("state NOT IN ('draft', 'rejected')"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "bvn_slip",
                "nin_card",
                "cac_doc",
                "profile",
                "portfolio",
                "signature",
                "issue",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("bytes", sa.Integer(), nullable=False),
        sa.Column("received_bytes", sa.Integer(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("restricted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "camera",
                "library",
                "signature_pad",
                name="mediasource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "quality_defect",
            sa.Enum("blurry", "dark", name="qualitydefect", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_media_agent_id")),
        sa.ForeignKeyConstraint(["package_id"], ["package.id"], name=op.f("fk_media_package_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_media_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_package_id"), "media", ["package_id"], unique=False)
    op.create_index(op.f("ix_media_provider_id"), "media", ["provider_id"], unique=False)
    op.create_index(op.f("ix_media_sha256"), "media", ["sha256"], unique=False)
    op.create_table(
        "package_event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checked_in",
                "submitted",
                "verified",
                "opened",
                "returned",
                "approved",
                "rejected",
                name="packageeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "verification",
            sa.Enum(
                "pending",
                "match",
                "mismatch",
                "error",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["account.id"], name=op.f("fk_package_event_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["package.id"],
            name=op.f("fk_package_event_package_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_package_event")),
    )
    op.create_index(
        op.f("ix_package_event_package_id"), "package_event", ["package_id"], unique=False
    )
    op.create_table(
        "registry_lookup",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("bvn", "nin", "cac", name="checkkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("number_hash", sa.Text(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("record", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["package.id"],
            name=op.f("fk_registry_lookup_package_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registry_lookup")),
        sa.UniqueConstraint(
            "package_id",
            "kind",
            "number_hash",
            name=op.f("uq_registry_lookup_package_id_kind_number_hash"),
        ),
    )
    op.create_index(
        op.f("ix_registry_lookup_kind_answered_at"),
        "registry_lookup",
        ["kind", "answered_at"],
        unique=False,
    )
    op.create_table(
        "returned_content",
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["package.id"],
            name=op.f("fk_returned_content_package_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("package_id", name=op.f("pk_returned_content")),
    )
    op.create_table(
        "review_presence",
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["package.id"],
            name=op.f("fk_review_presence_package_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["account.id"], name=op.f("fk_review_presence_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("reviewer_id", name=op.f("pk_review_presence")),
    )
    op.create_table(
        "issue",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "access",
                "provider_unreachable",
                "document",
                "app",
                "other",
                name="issuetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "acknowledged", "resolved", name="issuestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["account.id"], name=op.f("fk_issue_agent_id")),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_issue_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_issue_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issue")),
    )
    op.create_index(
        op.f("ix_issue_agent_id_change_seq"), "issue", ["agent_id", "change_seq"], unique=False
    )
    op.create_index(op.f("ix_issue_media_id"), "issue", ["media_id"], unique=False)
    op.create_index(op.f("ix_issue_provider_id"), "issue", ["provider_id"], unique=False)
    op.create_index(
        op.f("ix_issue_state_created_at"), "issue", ["state", "created_at"], unique=False
    )
