import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import type { Breadcrumb } from '@/lib/files/fileEntry';
import { HEADER_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

interface BreadcrumbsProps {
  breadcrumbs: Breadcrumb[];
  onOpenFolder: (folderId: string | null) => void;
}

export function Breadcrumbs({ breadcrumbs, onOpenFolder }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const path = [{ id: null, name: t('files.title') }, ...breadcrumbs];
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="navigation"
      aria-label={t('files.path')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {path.map(({ id, name }, index) =>
        index === breadcrumbs.length ? (
          <Text
            key={id}
            variant="subhead"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
        ) : (
          <Fragment key={id}>
            <Touchable onPress={() => onOpenFolder(id)} style={styles.link}>
              <Text
                variant="subhead"
                weight="semibold"
                color="accentText"
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                style={styles.name}
              >
                {name}
              </Text>
            </Touchable>
            <Icon name="chevron-forward" size={14} color="textSecondary" />
          </Fragment>
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm },
  content: { alignItems: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  name: { maxWidth: 180, paddingHorizontal: spacing.sm },
});
