import backup from './backup.json';
import batch from './batch.json';
import billing from './billing.json';
import camera from './camera.json';
import cleanUp from './cleanUp.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import exportStrings from './export.json';
import facts from './facts.json';
import help from './help.json';
import importStrings from './import.json';
import item from './item.json';
import rail from './rail.json';
import settings from './settings.json';
import storage from './storage.json';
import templates from './templates.json';

export const en = {
  backup,
  batch,
  billing,
  camera,
  cleanUp,
  common,
  editor,
  errors,
  export: exportStrings,
  facts,
  help,
  import: importStrings,
  item,
  rail,
  settings,
  storage,
  templates,
};
