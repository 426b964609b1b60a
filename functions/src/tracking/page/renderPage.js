import { createHash } from 'node:crypto';
import Handlebars from 'handlebars';
import upperFirst from 'lodash/upperFirst';
import { getZonedTime } from '../../../../src/Domain/zonedTime';
import { PAGE_STYLE } from './pageStyle';
import { PAGE_SCRIPT, PAGE_TEMPLATE } from './pageTemplate';
import { PAGE_TEXT } from './pageText';

const STEP_ICONS = [
  'mdiClockOutline',
  'mdiTruckFast',
  'mdiMapMarkerCheck',
  'mdiFlagCheckered',
];

const APPEARANCES = {
  planned: {
    tone: 'planned',
    icon: 'mdiClockOutline',
    stepIndex: 0,
    vanOffset: 16,
  },
  onTheWay: {
    tone: 'accent',
    icon: 'mdiTruckFast',
    stepIndex: 1,
    vanOffset: 84,
  },
  arrived: {
    tone: 'arrived',
    icon: 'mdiMapMarkerCheck',
    stepIndex: 2,
    vanOffset: 144,
  },
  completed: { tone: 'success', icon: 'mdiCheckBold', stepIndex: 3 },
  partial: { tone: 'warning', icon: 'mdiCircleHalfFull', stepIndex: 3 },
  failed: { tone: 'danger', icon: 'mdiCloseThick', stepIndex: 3 },
  expired: { tone: 'planned', icon: 'mdiLinkVariantOff' },
  unavailable: { tone: 'planned', icon: 'mdiCloudOffOutline' },
};

function getHashSource(inlineCode) {
  return `'sha256-${createHash('sha256').update(inlineCode).digest('base64')}'`;
}

export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src ${getHashSource(PAGE_STYLE)}`,
    `script-src ${getHashSource(PAGE_SCRIPT)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const renderTemplate = Handlebars.compile(PAGE_TEMPLATE);

function getIconPath(iconName) {
  // Required here, so that the other functions start without parsing 7,000 icons.
  return require('@mdi/js')[iconName];
}

function listSteps(state, text) {
  const { stepIndex, icon } = APPEARANCES[state];
  if (stepIndex === undefined) {
    return [];
  }
  return text.steps.map((label, index) => {
    if (index === stepIndex) {
      return {
        label: text.states[state].status,
        iconPath: getIconPath(icon),
        isCurrent: true,
      };
    }
    const isDone = index < stepIndex;
    return {
      label,
      iconPath: getIconPath(isDone ? 'mdiCheck' : STEP_ICONS[index]),
      isDone,
    };
  });
}

function formatTimes({ etaMs, slotStart, slotEnd, nowMs, timeZone }, language) {
  const formatTime = (epochMs, pattern = 'HH:mm') =>
    epochMs && getZonedTime(epochMs, timeZone).locale(language).format(pattern);
  return {
    eta: formatTime(etaMs),
    slot: slotStart && `${formatTime(slotStart)}–${formatTime(slotEnd)}`,
    date: upperFirst(
      formatTime(etaMs ?? slotStart, PAGE_TEXT[language].dateFormat),
    ),
    updatedAt: formatTime(nowMs),
  };
}

/** Returns the HTML of a view from `createTrackingView`, or of `{ state: 'expired' | 'unavailable' }`. */
export function renderPage(view, language) {
  const text = PAGE_TEXT[language];
  const { tone, icon, vanOffset } = APPEARANCES[view.state];
  return renderTemplate({
    ...text.states[view.state],
    ...formatTimes(view, language),
    language,
    text,
    tone,
    vanOffset,
    iconPath: getIconPath(icon),
    isLate: view.isLate,
    lateIconPath: getIconPath('mdiClockAlertOutline'),
    steps: listSteps(view.state, text),
    refreshes: view.state !== 'expired',
  });
}
