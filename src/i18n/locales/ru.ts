import backup from './ru/backup.json';
import bestCard from './ru/bestCard.json';
import cards from './ru/cards.json';
import categoryEdit from './ru/categoryEdit.json';
import common from './ru/common.json';
import mcc from './ru/mcc.json';
import notifications from './ru/notifications.json';
import routine from './ru/routine.json';
import screenshot from './ru/screenshot.json';
import settings from './ru/settings.json';
import widgets from './ru/widgets.json';

export const ru = {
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
