import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SpeakButton } from '@/components/ui/speak-button';
import { useUserMutation } from '@/hooks/use-user-data';
import { getDetailsReference, getSpokenHeadword, type WordDetails } from '@/lib/dictionary/word-details';
import type { WordReference } from '@/lib/dictionary/word-reference';
import { recordLookup } from '@/lib/storage/history';

import { JapaneseWord } from './japanese-word';
import { TagalogWord } from './tagalog-word';
import { UserWordButtons, UserWordSection } from './user-word-controls';
import { WordActionBar } from './word-action-bar';

/** Past this scroll offset the hero is hidden, and the header shows the headword. */
const HERO_HIDDEN_OFFSET = 110;

/** A component of its own, so that each status change of the mutation does not render the screen again. */
function LookupRecorder({ entryId, japaneseWord }: WordReference): null {
  const { mutate: saveLookup } = useUserMutation(recordLookup);
  useEffect(() => saveLookup({ entryId, japaneseWord }), [saveLookup, entryId, japaneseWord]);
  return null;
}

export function WordDetail({
  details,
  searchedForm,
}: {
  details: WordDetails;
  searchedForm?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const { entry } = details;
  const { entryId, japaneseWord } = getDetailsReference(details);

  const headwordHeader = japaneseWord
    ? { title: japaneseWord, subtitle: entry.stressedTl }
    : { title: entry.stressedTl, subtitle: entry.senses[0].ja };
  const reportProblem = (): void =>
    router.push({ pathname: '/feedback', params: { type: 'problem', word: japaneseWord ?? entry.tl } });

  return (
    <>
      <ScreenHeader {...(isHeroHidden ? headwordHeader : { title: t(`word.title-${details.language}`) })}>
        {entry.source === 'user' && <UserWordButtons entry={entry} />}
        {isHeroHidden && entry.source === 'builtin' && (
          <SpeakButton text={getSpokenHeadword(details)} language={details.language} variant="primary" />
        )}
      </ScreenHeader>
      <ScreenScrollView
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsHeroHidden(nativeEvent.contentOffset.y > HERO_HIDDEN_OFFSET)}
      >
        {details.language === 'tl' ? (
          <TagalogWord details={details} searchedForm={searchedForm} />
        ) : (
          <JapaneseWord details={details} searchedForm={searchedForm} />
        )}
        {entry.source === 'user' ? (
          <UserWordSection entry={entry} />
        ) : (
          <ListCard>
            <ListRow
              icon="flag-outline"
              tone="blue"
              title={t('word.reportProblem')}
              onPress={reportProblem}
            />
          </ListCard>
        )}
      </ScreenScrollView>
      <WordActionBar details={details} />
      <LookupRecorder entryId={entryId} japaneseWord={japaneseWord} />
    </>
  );
}
