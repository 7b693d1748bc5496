from uuid import UUID, uuid4

from app.accounts.lock import lock_account
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.trash.schemas import DeleteRequest, TrashFailure, TrashResult
from app.trash.scope import Node, load_scope, store_deletion_states


def has_unseen_change(nodes: list[Node], known_revision: int | None) -> bool:
    return known_revision is not None and any(node.revision > known_revision for node in nodes)


async def delete_targets(
    context: AppContext, account_id: UUID, request: DeleteRequest
) -> TrashResult:
    failures = []
    deleted_nodes: list[Node] = []
    async with lock_account(context, account_id) as lock:
        scope = await load_scope(lock, request.item_ids, request.folder_ids)
        for target in scope.targets:
            if target.is_purged or (target.node and target.node.deleted_at):
                continue
            live_nodes = [node for node in target.members if node.deleted_at is None]
            if target.node is None:
                failures.append(TrashFailure(id=target.id, code=ErrorCode.NOT_FOUND))
            elif has_unseen_change(live_nodes, request.known_revision):
                failures.append(TrashFailure(id=target.id, code=ErrorCode.VERSION_CONFLICT))
            else:
                deletion_id = uuid4()
                for node in live_nodes:
                    node.deleted_at, node.deletion_id = lock.now, deletion_id
                deleted_nodes += live_nodes
        await store_deletion_states(lock, deleted_nodes)
    return TrashResult(failures=failures)


async def delete_item(context: AppContext, account_id: UUID, item_id: UUID) -> None:
    request = DeleteRequest(item_ids=[item_id], folder_ids=[])
    if (await delete_targets(context, account_id, request)).failures:
        raise ApiError(ErrorCode.NOT_FOUND, "The item does not exist")
