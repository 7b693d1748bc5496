/** What a link will hold. A folder contributes the files that it contains when the link is created. */
export interface ShareTarget {
  itemIds: string[];
  folderIds: string[];
}
