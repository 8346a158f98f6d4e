import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { Typography } from '@/components/ui/typography';
import { removeStressMarks } from '@/lib/tagalog/normalize';

interface FormsTableProps {
  headings?: string[];
  rows: { label: string; cells: { text: string; note?: string }[] }[];
  /** The cell with this text, stress marks aside, and its row, are highlighted. */
  searchedForm?: string;
}

const LABEL_CLASS_NAME = 'w-[27%]';

/** Tagalog aspects by voice, or Japanese conjugations. */
export function FormsTable({ headings, rows, searchedForm }: FormsTableProps): ReactElement {
  const isSearched = (text: string): boolean => removeStressMarks(text) === searchedForm;
  return (
    <ListCard>
      {headings && (
        <View className="flex-row gap-2 bg-inset px-4 py-2.5">
          {headings.map((heading, index) => (
            <Typography
              key={index}
              variant="micro"
              color="muted"
              className={index === 0 ? LABEL_CLASS_NAME : 'flex-1'}
            >
              {heading}
            </Typography>
          ))}
        </View>
      )}
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          className={mergeClassNames(
            'flex-row items-center gap-2 px-4 py-2',
            cells.some(({ text }) => isSearched(text)) && 'bg-blue-soft',
          )}
        >
          <Typography variant="small" color="secondary" className={LABEL_CLASS_NAME}>
            {label}
          </Typography>
          {cells.map(({ text, note }, index) => (
            <View key={index} className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Typography weight={500} color={isSearched(text) ? 'blue' : 'text'} className="max-w-full">
                {text}
              </Typography>
              {note ? (
                <Typography variant="small" color="secondary" className="max-w-full">
                  {note}
                </Typography>
              ) : null}
            </View>
          ))}
        </View>
      ))}
    </ListCard>
  );
}
