import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { LIMITS } from '../../domain/limits';
import { normalizeSearchText, searchTextSchema } from '../../domain/searchText';

const SEARCH_DEBOUNCE_MS = 300;

interface SearchText {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The debounced text as the server accepts it. Undefined while the field is blank. */
  query: string | undefined;
}

function parseQuery(text: string): string | undefined {
  const truncatedText = [...normalizeSearchText(text)].slice(0, LIMITS.searchTextLength).join('');
  return searchTextSchema.safeParse(truncatedText).data || undefined;
}

export function useSearchText(): SearchText {
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(parseQuery(searchText), SEARCH_DEBOUNCE_MS);
  return { searchText, setSearchText, query };
}
