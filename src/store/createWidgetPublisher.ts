import {listMonths} from '@domain/month/month';
import type {Language} from '@domain/text/language';
import {buildWidgetSnapshot} from '@domain/widget/buildWidgetSnapshot';
import type {WidgetLabels, WidgetSnapshot} from '@domain/widget/widgetSnapshot';
import {formatMonthTitle, formatPercent} from '@i18n/formatters';
import {i18n} from '@i18n/i18n';
import type {Services} from '@services/Services';
import type {AppState, AppStore} from './appState';

const labelsByLanguage: Partial<Record<Language, WidgetLabels>> = {};

/** Returns a function that sends the state to the widgets, and reports failure as `hasWidgetError`. */
export function createWidgetPublisher(
  store: AppStore,
  {clock, widgetBridge}: Services,
): () => Promise<void> {
  return async function publishWidgets() {
    if (store.getState().loadStatus !== 'ready') {
      return;
    }
    try {
      const widgetSnapshot = buildLocalizedSnapshot(
        store.getState(),
        clock.getNow(),
      );
      store.setState({widgetSnapshot, hasWidgetError: false});
      await widgetBridge.writeSnapshot(widgetSnapshot);
      await widgetBridge.reload();
    } catch {
      store.setState({hasWidgetError: true});
    }
  };
}

export function buildLocalizedSnapshot(
  state: Pick<
    AppState,
    'cards' | 'categoriesByMonth' | 'merchants' | 'language'
  >,
  now: Date,
): WidgetSnapshot {
  const {cards, categoriesByMonth, merchants, language} = state;
  labelsByLanguage[language] ??= buildLabels(language);
  return buildWidgetSnapshot({
    cards,
    categoriesByMonth,
    merchants,
    now,
    localization: {
      language,
      labels: labelsByLanguage[language],
      formatPercent: percent => formatPercent(percent, language),
    },
  });
}

function buildLabels(language: Language): WidgetLabels {
  const t = i18n.getFixedT(language);
  return {
    monthNames: listMonths('2000-01', '2000-12').map(month =>
      formatMonthTitle(month, language),
    ),
    noCards: t('notifications.widget.noCards'),
    noCategories: t('notifications.widget.noCategories'),
  };
}
