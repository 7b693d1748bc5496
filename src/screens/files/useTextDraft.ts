import { useState } from 'react';

import { showErrorToast } from '@/components';
import type { OpenedText } from '@/services/files/readFiles';
import { useSaveText } from '@/state/fileContent';

interface TextDraft {
  text: string;
  setText: (text: string) => void;
  isEdited: boolean;
  isSaving: boolean;
  hasSaved: boolean;
  /** Another device changed the file while this draft had unsaved text. */
  isOutdated: boolean;
  saveDraft: (onSuccess?: () => void) => void;
}

/** Follows `latestText` for as long as the user has typed nothing new. */
export function useTextDraft(latestText: OpenedText, onSaved: (id: string) => void): TextDraft {
  const saveText = useSaveText();
  const [base, setBase] = useState(latestText);
  const [text, setText] = useState(latestText.text);
  const [seenText, setSeenText] = useState(latestText);
  const isEdited = text !== base.text;

  const hasNewVersion = latestText !== seenText && !saveText.isPending;
  const isOwnVersion = latestText.version.sha256 === base.version.sha256;
  if (hasNewVersion && (isOwnVersion || !isEdited)) {
    setSeenText(latestText);
    if (!isOwnVersion) {
      setBase(latestText);
      setText(latestText.text);
    }
  }

  function saveDraft(onSuccess?: () => void): void {
    if (!isEdited || saveText.isPending) return;
    saveText.mutate(
      { ...base, text },
      {
        onError: showErrorToast,
        onSuccess(savedText) {
          setBase(savedText);
          setSeenText(latestText);
          onSaved(savedText.version.id);
          onSuccess?.();
        },
      },
    );
  }

  return {
    text,
    setText,
    isEdited,
    isSaving: saveText.isPending,
    hasSaved: saveText.isSuccess,
    isOutdated: hasNewVersion && !isOwnVersion && isEdited,
    saveDraft,
  };
}
