import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { SearchField } from '@/ui/search-field';

export function HomeSearch() {
  const [typed, setTyped] = useState('');
  function search() {
    const q = typed.trim();
    router.navigate({ pathname: '/catalog', params: q ? { q } : {} });
    setTyped('');
  }
  return (
    <SearchField
      id="home-search"
      label={t('catalog.searchHint')}
      value={typed}
      maxLength={limits.nameChars}
      onChangeText={setTyped}
      onSubmitEditing={search}
    />
  );
}
