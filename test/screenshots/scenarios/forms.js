import { SERVICE_REPORT_TEMPLATE } from '../../../dev/seed/formTemplates';
import { goBack, openMission, openTile } from '../../e2e/pages/missionPages';
import { fillServiceReport, scrollToText } from '../../e2e/pages/proofPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';

async function openForm(phone, dayOptions) {
  const { driver, missions } = await createDriverDay(dayOptions);
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  await openTile(phone, 'form');
  return missions;
}

export async function captureForm({ phone, capture }) {
  const { t } = phone;
  await openForm(phone, { formTemplate: SERVICE_REPORT_TEMPLATE });
  await phone.getField('Pression (bar)').fill('12,.,3');
  await phone.pressButton(t('form.submit'));
  await capture('form-errors');
  await scrollToText(phone, /^Photo de la plaque/);
  await capture('form-errors-end');

  await fillServiceReport(phone);
  await capture('form-field-types-end');
  await scrollToText(phone, t('form.draftSaved'));
  await capture('form-field-types');

  await phone.pressButton(t('form.submit'));
  await openTile(phone, 'form');
  await capture('form-submitted');
  await phone.pressButton(t('form.correct'));
  await capture('form-correction');
}

export async function captureFormProblems({ phone, capture }) {
  const unknownField = {
    key: 'plan',
    label: 'Croquis de l’installation',
    type: 'sketch',
    required: true,
  };
  const missions = await openForm(phone, {
    missions: [{}, { formTemplateId: 'deleted-template' }],
    formTemplate: {
      ...SERVICE_REPORT_TEMPLATE,
      fields: [unknownField, ...SERVICE_REPORT_TEMPLATE.fields],
    },
  });
  await capture('form-unknown-field');

  await goBack(phone);
  await goBack(phone);
  await openMission(phone, missions[1]);
  await openTile(phone, 'form');
  await capture('form-template-missing');
}
