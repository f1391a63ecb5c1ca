import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { toggleBookmark, useBookmarks } from '@/data/documents/bookmarks';
import type { LocalDocument } from '@/data/documents/documents';
import { documentMessages as messages } from '@/messages/documents';

import { IconButton } from '../kit/button';
import { Chip, ChipRow } from '../kit/chip';
import { SearchField } from '../kit/field';
import { haptics } from '../kit/haptics';
import { Bookmark, ChevronLeft, ChevronRight } from '../kit/icons';
import { Text } from '../kit/text';
import { saving } from '../kit/toast';
import { Problem } from '../shell/problems';
import { Page } from '../shell/screen';
import { DocumentHits } from './document-hits';
import { PdfView } from './pdf-view';

interface Props {
  document: LocalDocument;
  firstPage: number;
  /** Shown above the search field. */
  controls: ReactNode;
}

export function Viewer({ document: { medicineId, docType, localPath, pages }, firstPage, controls }: Props) {
  const [wantedPage, setPage] = useState(firstPage);
  const [pageCount, setPageCount] = useState(pages?.length);
  const [query, setQuery] = useState('');
  const [listingHits, setListingHits] = useState(false);
  const [broken, setBroken] = useState(false);
  const page = Math.min(wantedPage, pageCount ?? wantedPage);
  const bookmarks = useBookmarks(medicineId, docType);
  const marked = bookmarks.some((bookmark) => bookmark.page === page);

  function show(next: number) {
    Keyboard.dismiss();
    setListingHits(false);
    setPage(next);
  }

  function type(text: string) {
    setQuery(text);
    setListingHits(text.trim() !== '');
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="max-h-[50%] shrink-0 grow-0 border-b border-divider bg-card"
      >
        <View className="px-4 pt-2">
          {pages ? (
            <SearchField label={messages.search} value={query} onChangeText={type} />
          ) : (
            <Text variant="small" colour="muted">
              {messages.noText}
            </Text>
          )}
        </View>
        {controls}
        {(bookmarks.length > 0 || (query.trim() !== '' && !listingHits)) && (
          <ChipRow label={messages.bookmarks}>
            {query.trim() !== '' && !listingHits && (
              <Chip label={messages.backToHits} onPress={() => setListingHits(true)} />
            )}
            {bookmarks.map((bookmark) => (
              <Chip key={bookmark.id} icon={Bookmark} label={bookmark.label} onPress={() => show(bookmark.page)} />
            ))}
          </ChipRow>
        )}
      </ScrollView>
      <View className="flex-1">
        {broken ? (
          <Page>
            <Problem title={messages.failed} reason={messages.causes.damaged} retry={() => setBroken(false)} />
          </Page>
        ) : (
          <PdfView
            localPath={localPath}
            page={page}
            onPage={setPage}
            onLoad={setPageCount}
            onError={() => setBroken(true)}
          />
        )}
        {pages && listingHits && (
          <View className="absolute inset-0 bg-screen">
            <DocumentHits pages={pages} query={query} onPage={show} />
          </View>
        )}
      </View>
      <View className="flex-row items-center border-t border-divider bg-card px-1">
        <IconButton
          label={messages.previous}
          icon={ChevronLeft}
          colour="brand"
          disabled={page <= 1}
          onPress={() => show(page - 1)}
        />
        <Text variant="figureSmall" aria-live="polite" className="min-w-0 flex-1 text-center">
          {pageCount ? messages.pageOf(page, pageCount) : messages.page(page)}
        </Text>
        <IconButton
          label={messages.next}
          icon={ChevronRight}
          colour="brand"
          disabled={page >= (pageCount ?? page)}
          onPress={() => show(page + 1)}
        />
        <IconButton
          label={marked ? messages.removeBookmark : messages.addBookmark}
          icon={Bookmark}
          colour="brand"
          filled={marked}
          onPress={() => saving(toggleBookmark(medicineId, docType, page).then(haptics.saved))}
        />
      </View>
    </>
  );
}
