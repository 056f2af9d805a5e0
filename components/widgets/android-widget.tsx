import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { colors } from '@/theme.config';
import { panelAt, type WidgetPanel } from '@shared/domain/widget-snapshot';

interface AndroidWidgetProps {
  panel: WidgetPanel;
  now: Date;
  scheme: 'light' | 'dark';
}

/** The library calls this as a plain function and draws the result itself: no hooks, fragments or classes. */
export function AndroidWidget({ panel, now, scheme }: AndroidWidgetProps): ReactElement {
  const color = (name: keyof typeof colors): HexColor => colors[name][scheme] as HexColor;
  const { rows, message } = panelAt(panel, now);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: panel.url }}
      accessibilityLabel={rows.length > 0 ? panel.title : `${panel.title}. ${message}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 12,
        borderRadius: 16,
        backgroundColor: color('card'),
      }}
    >
      <TextWidget
        text={panel.title}
        style={{ fontSize: 13, fontWeight: '700', color: color('primary-text') }}
      />
      {rows.length > 0 ? (
        rows.map((row, index) => (
          <FlexWidget
            key={index}
            clickAction="OPEN_URI"
            clickActionData={{ uri: row.url }}
            accessibilityLabel={`${row.when}. ${row.title}`}
            style={{ width: 'match_parent', paddingTop: 6 }}
          >
            <TextWidget
              text={row.when}
              maxLines={1}
              truncate="END"
              style={{ fontSize: 12, color: color('muted') }}
            />
            <TextWidget
              text={row.title}
              maxLines={1}
              truncate="END"
              style={{ fontSize: 14, fontWeight: '600', color: color('ink') }}
            />
          </FlexWidget>
        ))
      ) : (
        <FlexWidget
          style={{ width: 'match_parent', flex: 1, alignItems: 'center', justifyContent: 'center' }}
        >
          <TextWidget text={message} style={{ fontSize: 14, textAlign: 'center', color: color('muted') }} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
