import ai from './locales/ai/en.json';
import canvas from './locales/canvas/en.json';
import common from './locales/common/en.json';
import data from './locales/data/en.json';
import device from './locales/device/en.json';
import engine from './locales/engine/en.json';
import forms from './locales/forms/en.json';
import logic from './locales/logic/en.json';
import permissions from './locales/permissions/en.json';
import runs from './locales/runs/en.json';
import settings from './locales/settings/en.json';
import shell from './locales/shell/en.json';
import templateNodes from './locales/templateNodes/en.json';
import templates from './locales/templates/en.json';
import transfer from './locales/transfer/en.json';
import triggers from './locales/triggers/en.json';
import validation from './locales/validation/en.json';
import web from './locales/web/en.json';
import webhooks from './locales/webhooks/en.json';
import workflows from './locales/workflows/en.json';

export const englishTranslation = {
  ai,
  canvas,
  common,
  data,
  device,
  engine,
  forms,
  logic,
  permissions,
  runs,
  settings,
  shell,
  templateNodes,
  templates,
  transfer,
  triggers,
  validation,
  web,
  webhooks,
  workflows,
};
