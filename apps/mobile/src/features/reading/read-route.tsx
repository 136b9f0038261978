import { clamp } from '@reader/pages';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useId } from 'react';
import { useSurvivingId } from '@/data';
import { request, wantedPlace } from '@/reader/request';

type Params = { bookId: string; sheet?: string; x?: string; y?: string };

const fraction = (text: string | undefined): number => clamp(Number(text) || 0, 0, 1);

/** Draws nothing: it switches on the reader's layer, which lies over the whole stack with the viewer in it. */
export function ReadRoute(): null {
  const { sheet, x, y, ...params } = useLocalSearchParams<Params>();
  const bookId = useSurvivingId(params.bookId);
  const navigation = useNavigation<{ setParams(params: Partial<Params>): void }>();
  const owner = useId();

  useEffect(() => {
    if (sheet === undefined) return;
    if (/^\d{1,9}$/.test(sheet)) {
      wantedPlace.set({ bookId, place: { sheet: Number(sheet), x: fraction(x), y: fraction(y) } });
    }
    // Left in the address, the place would be jumped to again on a reload. The navigator is ready a tick later.
    const timer = setTimeout(() => navigation.setParams({ sheet: undefined, x: undefined, y: undefined }));
    return () => clearTimeout(timer);
  }, [bookId, sheet, x, y, navigation]);

  useFocusEffect(
    useCallback(() => {
      request.set({ owner, bookId, focused: true });
      return () => {
        if (request.get()?.owner === owner) request.set({ owner, bookId, focused: false });
      };
    }, [owner, bookId]),
  );

  useEffect(
    () => () => {
      if (request.get()?.owner === owner) request.set(null);
    },
    [owner],
  );

  return null;
}
