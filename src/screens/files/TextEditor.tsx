import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  BackHeader,
  ConfirmationSheet,
  createStyles,
  Notice,
  Screen,
  TextButton,
  useBottomClearance,
  useTheme,
} from '@/components';
import type { OpenedText } from '@/services/files/readFiles';
import { useOnBackground } from '@/state/fileContent';
import { radii, spacing, typography } from '@/theme';

import { useTextDraft } from './useTextDraft';

interface TextEditorProps {
  name: string;
  latestText: OpenedText;
  onSaved: (id: string) => void;
}

export function TextEditor({ name, latestText, onSaved }: TextEditorProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const draft = useTextDraft(latestText, onSaved);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.isEdited, ({ data }) => setBlockedAction(data.action));
  // The system may end a backgrounded app without notice.
  useOnBackground(() => draft.saveDraft());

  function leaveEditor(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const savedLabel = draft.hasSaved ? t('files.editor.saved') : undefined;
  const header = (
    <BackHeader title={name} subtitle={draft.isEdited ? t('files.editor.edited') : savedLabel}>
      <TextButton
        label={t('common.save')}
        onPress={() => draft.saveDraft()}
        isDisabled={!draft.isEdited}
        isLarge
      />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <View style={[styles.page, { paddingBottom }]}>
        {draft.isOutdated && <Notice message={t('files.editor.changedElsewhere')} />}
        <TextInput
          multiline
          autoFocus={latestText.text === ''}
          aria-label={t('files.editor.label')}
          placeholder={t('files.editor.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          value={draft.text}
          onChangeText={draft.setText}
          style={styles.input}
        />
      </View>
      <ConfirmationSheet
        isVisible={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        icon="create-outline"
        title={t('files.editor.unsavedTitle')}
        message={t('files.editor.unsavedMessage', { name })}
        confirmLabel={t('common.save')}
        onConfirm={() => (draft.isEdited ? draft.saveDraft(leaveEditor) : leaveEditor())}
        isLoading={draft.isSaving}
        alternative={{ label: t('files.editor.discard'), onPress: leaveEditor }}
        cancelLabel={t('files.editor.keepEditing')}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  input: {
    ...typography.body,
    flex: 1,
    // iOS ignores the shorthand for the top of a multiline input.
    paddingTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    lineHeight: 25,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
