from collections.abc import Sequence
from uuid import UUID

from app.accounts.lock import lock_account
from app.context import AppContext
from app.errors import ErrorCode
from app.trash.schemas import TrashFailure, TrashResult, UndeleteRequest
from app.trash.scope import ItemNode, Node, load_scope, store_deletion_states


def select_members(node: Node, members: Sequence[Node], include_descendants: bool) -> list[Node]:
    if isinstance(node, ItemNode):
        return list(members)
    if not include_descendants:
        return [node]
    return [member for member in members if member.deletion_id == node.deletion_id]


async def undelete_targets(
    context: AppContext, account_id: UUID, request: UndeleteRequest
) -> TrashResult:
    failures = []
    selected_nodes: list[Node] = []
    async with lock_account(context, account_id) as lock:
        scope = await load_scope(lock, request.item_ids, request.folder_ids)
        for target in scope.targets:
            if target.node is None:
                code = ErrorCode.TARGET_PURGED if target.is_purged else ErrorCode.NOT_FOUND
                failures.append(TrashFailure(id=target.id, code=code))
            elif target.node.deleted_at:
                selected_nodes += scope.tree.iterate_path(target.node.parent_id)
                selected_nodes += select_members(
                    target.node, target.members, request.include_descendants
                )

        # Changed only now, because the selection above compares the original deletion ids.
        undeleted_nodes = []
        for node in selected_nodes:
            if node.deleted_at:
                node.deleted_at = node.deletion_id = None
                undeleted_nodes.append(node)
        await store_deletion_states(lock, undeleted_nodes)
    return TrashResult(failures=failures)
