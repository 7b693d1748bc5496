"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quota_bytes", sa.BigInteger(), nullable=False),
        sa.Column("used_bytes", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("orphans_swept_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("email", name=op.f("accounts_email_key")),
    )
    op.create_table(
        "garbage",
        sa.Column("object_key", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("object_key", name=op.f("garbage_pkey")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("rate_limits_pkey")),
    )
    op.create_table(
        "revoked_refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("revoked_refresh_tokens_pkey")),
    )
    op.create_table(
        "account_keys",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("kdf_salt", sa.String(), nullable=False),
        sa.Column("kdf_algorithm", sa.String(), nullable=False),
        sa.Column("kdf_iterations", sa.Integer(), nullable=False),
        sa.Column("key_check", sa.String(), nullable=False),
        sa.Column("wrapped_master_key", sa.String(), nullable=True),
        sa.Column("device_auth_key_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("account_keys_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("account_keys_pkey")),
    )
    op.create_table(
        "blobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.Column("wrapped_key", sa.String(), nullable=False),
        sa.Column("enc_size", sa.BigInteger(), nullable=False),
        sa.Column("thumbnail_size", sa.Integer(), nullable=False),
        sa.Column("preview_size", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("superseded_item_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("blobs_account_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("blobs_pkey")),
    )
    op.create_index(
        op.f("blobs_account_id_enc_size_idx"),
        "blobs",
        ["account_id", "enc_size"],
        unique=False,
        postgresql_where=sa.text("enc_size > 0"),
    )
    op.create_index(
        op.f("blobs_content_hash_account_id_idx"),
        "blobs",
        ["content_hash", "account_id"],
        unique=True,
        postgresql_where=sa.text("status = 'ready'"),
    )
    op.create_index(op.f("blobs_content_hash_idx"), "blobs", ["content_hash"], unique=False)
    op.create_index(
        op.f("blobs_expires_at_idx"),
        "blobs",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "devices",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refresh_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("refresh_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("devices_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("devices_pkey")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("devices_refresh_token_hash_key")),
    )
    op.create_table(
        "face_clusters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("enc_cluster_cipher", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("face_clusters_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("face_clusters_pkey")),
    )
    op.create_index(
        op.f("face_clusters_account_id_revision_idx"),
        "face_clusters",
        ["account_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "folders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("enc_name_cipher", sa.String(), nullable=False),
        sa.Column("modified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "parent_id"],
            ["folders.account_id", "folders.id"],
            name=op.f("folders_account_id_parent_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("folders_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("folders_pkey")),
    )
    op.create_index(
        op.f("folders_account_id_revision_idx"),
        "folders",
        ["account_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(op.f("folders_parent_id_idx"), "folders", ["parent_id"], unique=False)
    op.create_table(
        "purged_folders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("purged_folders_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("purged_folders_pkey")),
    )
    op.create_index(
        op.f("purged_folders_account_id_revision_idx"),
        "purged_folders",
        ["account_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "purged_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("purged_items_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("purged_items_pkey")),
    )
    op.create_index(
        op.f("purged_items_account_id_revision_idx"),
        "purged_items",
        ["account_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(
        op.f("purged_items_content_hash_idx"), "purged_items", ["content_hash"], unique=False
    )
    op.create_table(
        "revision_marks",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("last_revision", sa.BigInteger(), nullable=False),
        sa.Column("mark", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("revision_marks_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "last_revision", name=op.f("revision_marks_pkey")),
    )
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("sessions_pkey")),
    )
    op.create_table(
        "shares",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("max_views", sa.Integer(), nullable=True),
        sa.Column("views", sa.Integer(), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("has_password", sa.Boolean(), nullable=False),
        sa.Column("access_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("wrapped_link_key", sa.String(), nullable=False),
        sa.Column("enc_metadata_cipher", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("shares_account_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("shares_pkey")),
        sa.UniqueConstraint("token", name=op.f("shares_token_key")),
    )
    op.create_table(
        "access_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "device_id"],
            ["devices.account_id", "devices.id"],
            name=op.f("access_tokens_account_id_device_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("access_tokens_pkey")),
    )
    op.create_table(
        "blob_parts",
        sa.Column("blob_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("object_key", sa.String(), nullable=True),
        sa.Column("inline_data", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "blob_id"],
            ["blobs.account_id", "blobs.id"],
            name=op.f("blob_parts_account_id_blob_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "blob_id", "account_id", "variant", "part_index", name=op.f("blob_parts_pkey")
        ),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("parent_folder_id", sa.Uuid(), nullable=True),
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.Column("blob_id", sa.Uuid(), nullable=False),
        sa.Column("enc_name_cipher", sa.String(), nullable=False),
        sa.Column("enc_metadata_cipher", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "blob_id"],
            ["blobs.account_id", "blobs.id"],
            name=op.f("items_account_id_blob_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id", "parent_folder_id"],
            ["folders.account_id", "folders.id"],
            name=op.f("items_account_id_parent_folder_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", "account_id", name=op.f("items_pkey")),
    )
    op.create_index(
        op.f("items_account_id_revision_idx"),
        "items",
        ["account_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(op.f("items_blob_id_idx"), "items", ["blob_id"], unique=False)
    op.create_index(
        op.f("items_content_hash_account_id_device_id_idx"),
        "items",
        ["content_hash", "account_id", "device_id"],
        unique=True,
        postgresql_where=sa.text("kind IN ('photo', 'video')"),
    )
    op.create_index(
        op.f("items_deleted_at_idx"),
        "items",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("items_parent_folder_id_idx"),
        "items",
        ["parent_folder_id"],
        unique=False,
        postgresql_where=sa.text("parent_folder_id IS NOT NULL"),
    )
    op.create_table(
        "share_grants",
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "share_id"],
            ["shares.account_id", "shares.id"],
            name=op.f("share_grants_account_id_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "share_id", "account_id", "token_hash", name=op.f("share_grants_pkey")
        ),
    )
    op.create_table(
        "share_entries",
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("blob_id", sa.Uuid(), nullable=False),
        sa.Column("enc_entry_cipher", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "blob_id"],
            ["blobs.account_id", "blobs.id"],
            name=op.f("share_entries_account_id_blob_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id", "item_id"],
            ["items.account_id", "items.id"],
            name=op.f("share_entries_account_id_item_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["account_id", "share_id"],
            ["shares.account_id", "shares.id"],
            name=op.f("share_entries_account_id_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "share_id", "account_id", "position", name=op.f("share_entries_pkey")
        ),
    )
    op.create_index(op.f("share_entries_blob_id_idx"), "share_entries", ["blob_id"], unique=False)
    op.create_index(op.f("share_entries_item_id_idx"), "share_entries", ["item_id"], unique=False)
