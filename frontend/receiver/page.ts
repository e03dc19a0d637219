import type { CastFrame } from '../../backend/src/rules/cast';

const ENGLISH = {
  title: 'See your house on the big screen',
  steps: [
    'Open a tour or the camera view in Sunplot.',
    'Tap Cast, then “Use the TV’s browser”.',
    'Enter this code on your phone.',
  ],
  codeNote: 'The code works once and changes every few minutes.',
  offline: 'No connection. Trying again…',
  waitingForPhone: 'Waiting for your phone…',
  loading: 'Loading the house…',
  loadFailed: 'The house did not load. Trying again…',
  unsupported: 'This browser cannot show 3D. Use screen mirroring from your phone instead.',
};

const SPANISH: typeof ENGLISH = {
  title: 'Mira tu casa en la pantalla grande',
  steps: [
    'Abre un recorrido o la vista de cámara en Sunplot.',
    'Toca Transmitir y «Usar el navegador del televisor».',
    'Escribe este código en tu teléfono.',
  ],
  codeNote: 'El código sirve una vez y cambia cada pocos minutos.',
  offline: 'Sin conexión. Reintentando…',
  waitingForPhone: 'Esperando a tu teléfono…',
  loading: 'Cargando la casa…',
  loadFailed: 'No se pudo cargar la casa. Reintentando…',
  unsupported: 'Este navegador no puede mostrar 3D. Duplica la pantalla desde tu teléfono.',
};

/** In order of priority: the page shows the first that is active. */
const NOTICES = ['unsupported', 'offline', 'waitingForPhone', 'loadFailed', 'loading'] as const;
type Notice = (typeof NOTICES)[number];

const language = navigator.language.startsWith('es') ? 'es' : 'en';
const text = language === 'es' ? SPANISH : ENGLISH;
const activeNotices = new Set<Notice>();

function getElement<Type extends HTMLElement>(id: string): Type {
  return document.getElementById(id) as Type;
}

function setText(id: string, value: string): void {
  const element = getElement(id);
  if (element.textContent !== value) element.textContent = value;
}

export function getCanvas(): HTMLCanvasElement {
  return getElement('scene');
}

export function translatePage(): void {
  document.documentElement.lang = language;
  setText('title', text.title);
  setText('code-note', text.codeNote);
  for (const step of text.steps) getElement('steps').appendChild(document.createElement('li')).append(step);
}

export function setNotice(notice: Notice, isActive: boolean): void {
  if (isActive) activeNotices.add(notice);
  else activeNotices.delete(notice);
  const shownNotice = NOTICES.find((candidate) => activeNotices.has(candidate));
  setText('notice', shownNotice ? text[shownNotice] : '');
}

export function showPairingCode(code: string): void {
  document.body.dataset.screen = 'pairing';
  setText('code', `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`);
}

export function showCaption({ house, stageName }: CastFrame): void {
  document.body.dataset.screen = 'casting';
  setText('house-name', house.name);
  setText('stage-name', stageName ?? '');
}

export function showUnsupported(): void {
  document.body.dataset.screen = 'unsupported';
  setNotice('unsupported', true);
}
