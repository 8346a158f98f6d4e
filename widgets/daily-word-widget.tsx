import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
} from 'react-native-android-widget';

import logoImage from '@/assets/images/widget-logo.png';
import { PALETTES, type ColorToken } from '@/lib/theme';

import type { WidgetContent } from './content';

// The library calls these components as plain functions and draws a bitmap: no hooks, context or fragments.

interface WidgetProps {
  content: WidgetContent;
  /** In dp. */
  width: number;
  height: number;
}

const COLORS = PALETTES.dark as Record<ColorToken, HexColor>;
const CORNER_RADIUS = 24;
const MIN_CARD_HEIGHT = 150;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;
/** app.config.ts copies these two fonts into the Android assets. */
const REGULAR_FONT = 'Lexend_400Regular';
const BOLD_FONT = 'Lexend_700Bold';

function getClickProps({ url, title, headword, japanese }: WidgetContent): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: url },
    accessibilityLabel: `${title}: ${headword}, ${japanese}`,
  };
}

/** The hero panel: two faint circles, clipped to the rounded card. */
function createBackgroundSvg(width: number, height: number): string {
  const card = `width="${width}" height="${height}" rx="${CORNER_RADIUS}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">
    <clipPath id="card"><rect ${card}/></clipPath>
    <g clip-path="url(#card)" fill="${COLORS.white}">
      <circle cx="${width - 41}" cy="29" r="85" opacity="0.1"/>
      <circle cx="11" cy="${height}" r="55" opacity="0.06"/>
    </g>
  </svg>`;
}

/** Shrinks a long headword to the width that it has; a bold Lexend letter is about 0.62 em wide. */
function getHeadwordSize(headword: string, availableWidth: number): number {
  return Math.max(17, Math.min(36, Math.floor(availableWidth / (headword.length * 0.62))));
}

function WordCard({ content, width, height }: WidgetProps): ReactElement {
  const lineProps = { maxLines: 1, truncate: 'END', allowFontScaling: false } as const;
  return (
    <OverlapWidget
      {...getClickProps(content)}
      style={{ ...FILL, backgroundColor: COLORS.primary, borderRadius: CORNER_RADIUS }}
    >
      <SvgWidget svg={createBackgroundSvg(width, height)} style={FILL} />
      <FlexWidget
        style={{ ...FILL, paddingHorizontal: 20, paddingVertical: 14, justifyContent: 'space-between' }}
      >
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget style={{ flex: 1 }}>
            <TextWidget
              {...lineProps}
              text={`${content.title} · ${content.date}`.toUpperCase()}
              style={{ color: COLORS.white, fontFamily: BOLD_FONT, fontSize: 12 }}
            />
          </FlexWidget>
          <ImageWidget image={logoImage} imageWidth={34} imageHeight={34} />
        </FlexWidget>
        <TextWidget
          {...lineProps}
          text={content.headword}
          style={{
            color: COLORS.white,
            fontFamily: BOLD_FONT,
            fontSize: getHeadwordSize(content.headword, width - 40),
          }}
        />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          <TextWidget
            {...lineProps}
            text={content.japanese}
            style={{ color: COLORS.white, fontSize: 20, fontWeight: 'bold' }}
          />
          <TextWidget
            {...lineProps}
            text={content.readings.join(' · ')}
            style={{ color: COLORS.white, fontFamily: REGULAR_FONT, fontSize: 13, marginLeft: 12 }}
          />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}

function WordRow({ content }: WidgetProps): ReactElement {
  const lineProps = { maxLines: 1, truncate: 'END' } as const;
  return (
    <FlexWidget
      {...getClickProps(content)}
      style={{
        ...FILL,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 14,
        backgroundColor: COLORS.background,
        borderRadius: CORNER_RADIUS,
      }}
    >
      <FlexWidget style={{ padding: 3, backgroundColor: COLORS.primary, borderRadius: 12 }}>
        <ImageWidget image={logoImage} imageWidth={38} imageHeight={38} />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, marginHorizontal: 12 }}>
        <TextWidget
          {...lineProps}
          text={content.headword}
          style={{ color: COLORS.text, fontFamily: BOLD_FONT, fontSize: 17 }}
        />
        <TextWidget
          {...lineProps}
          text={[content.japanese, ...content.readings.slice(-1)].join(' · ')}
          style={{ color: COLORS.secondary, fontFamily: REGULAR_FONT, fontSize: 13 }}
        />
      </FlexWidget>
      <TextWidget
        text={content.date}
        style={{ color: COLORS.muted, fontFamily: REGULAR_FONT, fontSize: 12 }}
      />
    </FlexWidget>
  );
}

/** Either widget can be resized, so the height selects the layout. */
export function DailyWordWidget(props: WidgetProps): ReactElement {
  return props.height < MIN_CARD_HEIGHT ? <WordRow {...props} /> : <WordCard {...props} />;
}
