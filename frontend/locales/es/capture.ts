import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  kind: 'Foto o video',
  photo: 'Foto',
  video: 'Video',
  takePhoto: 'Tomar foto',
  startRecording: 'Empezar a grabar',
  stopRecording: 'Detener la grabación',
  secondsLeft: 'Quedan {{seconds}} s',
  microphoneReason: 'Los videos duran hasta 60 s y usan el micrófono.',
  microphoneDenied:
    'El teléfono solo graba video con sonido, así que Sunplot necesita el micrófono. Las fotos funcionan sin él.',
  failed: 'No funcionó. Revisa que el teléfono tenga espacio libre e inténtalo de nuevo.',
  yourPhoto: 'Tu foto',
  yourVideo: 'Tu video',
  share: 'Compartir',
  saveToGallery: 'Guardar en la galería',
  savedToGallery: 'En tu galería',
  galleryDenied:
    'Sunplot no tiene permiso para guardar en tu galería. Aún puedes compartir o adjuntar al proyecto.',
  attach: 'Adjuntar al proyecto',
  attached: 'Se adjuntó al proyecto',
  attachedOnSave: 'Se adjuntará cuando guardes el proyecto',
  discardTitle: '¿Descartar esta captura?',
  discardMessage: 'No la has guardado, compartido ni adjuntado.',
  discard: 'Descartar',
};
