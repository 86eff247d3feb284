import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { SearchField } from '@/ui/search-field';
import { useFilters } from './use-filters';

const pauseMs = 300;

export function CatalogSearch() {
  const { filters, change } = useFilters();
  const { q = '' } = filters;
  const [typed, setTyped] = useState(q);
  const [sent, setSent] = useState(q);
  const [shown, setShown] = useState(q);
  // The field follows the address, except when the address is only catching up with her typing.
  if (q !== shown) {
    setShown(q);
    setSent(q);
    if (q !== sent) setTyped(q);
  }

  const words = typed.trim();
  function search() {
    setSent(words);
    change({ q: words || undefined });
  }

  const searchAfterPause = useEffectEvent(search);
  // Parameters are set on the screen in front, so a search waits while another one covers the catalogue.
  const isDue = useIsFocused() && words !== sent;
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(searchAfterPause, pauseMs);
    return () => clearTimeout(timer);
  }, [isDue, words]);

  return (
    <SearchField
      label={t('catalog.search')}
      value={typed}
      maxLength={limits.nameChars}
      onChangeText={setTyped}
      onSubmitEditing={search}
    />
  );
}
