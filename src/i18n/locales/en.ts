import backup from './en/backup.json';
import bestCard from './en/bestCard.json';
import cards from './en/cards.json';
import categoryEdit from './en/categoryEdit.json';
import common from './en/common.json';
import mcc from './en/mcc.json';
import notifications from './en/notifications.json';
import routine from './en/routine.json';
import screenshot from './en/screenshot.json';
import settings from './en/settings.json';
import widgets from './en/widgets.json';

export const en = {
  backup,
  bestCard,
  cards,
  categoryEdit,
  common,
  mcc,
  notifications,
  routine,
  screenshot,
  settings,
  widgets,
};
