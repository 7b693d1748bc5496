import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { BackHeader } from './headers';
import { ScrollScreen } from './Screen';

/** A shorter screen needs the icon's room for the fields. */
const MIN_HEIGHT_FOR_ICON = 640;

interface FormScreenProps {
  title: string;
  description?: string;
  icon?: IconName;
  onBack?: () => void;
  /** Sits at the lower edge when there is room, and scrolls with the fields when there is not. */
  footer: ReactNode;
  children?: ReactNode;
}

export function FormScreen({
  title,
  description,
  icon,
  onBack,
  footer,
  children,
}: FormScreenProps): ReactElement {
  const hasRoomForIcon = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <ScrollScreen header={<BackHeader onBack={onBack} />}>
      {icon && hasRoomForIcon && <IconTile icon={icon} isLarge />}
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description ? (
          <Text variant="subhead" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={styles.fields}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs + 2, paddingVertical: spacing.xs },
  fields: { flexGrow: 1, gap: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
});
