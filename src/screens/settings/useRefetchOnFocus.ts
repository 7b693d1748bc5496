import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab, and a screen below another, stay mounted, so their queries would otherwise go stale. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch(options: { cancelRefetch: boolean }): Promise<unknown>;
}): void {
  const navigation = useNavigation();
  // `refetch` does not reject: a failure becomes the query's error state.
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
