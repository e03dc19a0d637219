import type { Language } from '../rules/account.ts';
import { MAX_UPLOAD_BYTES } from '../rules/modelImport.ts';

const maxSizeMb = MAX_UPLOAD_BYTES / 1e6;

const en = {
  title: 'Upload a 3D file',
  codeHelp: 'Enter the code that the Sunplot app shows under “Upload from a computer”.',
  codeLabel: 'Upload code',
  codeRefused: 'This code is wrong or has expired. Get a new one in the app.',
  continue: 'Continue',
  untitledModel: 'Untitled model',
  dropFile: 'Drop the file here, or click to choose it',
  formats: `IFC, GLB, glTF (in a ZIP with its textures) or USDZ, up to ${maxSizeMb} MB`,
  uploading: 'Uploading',
  received: 'File received. Continue in the app, where the house will appear in a moment.',
  tooLarge: `This file is larger than ${maxSizeMb} MB. Export it again without furniture, trees or terrain.`,
  failed: 'The upload did not finish. Check your connection and choose the file again.',
  exportHelp:
    'From Revit or ArchiCAD, export IFC. From SketchUp or Blender, export GLB. Include the roof; we take care of units and terrain.',
};

const es: typeof en = {
  title: 'Sube un archivo 3D',
  codeHelp: 'Escribe el código que la aplicación Sunplot muestra en «Subir desde un computador».',
  codeLabel: 'Código de subida',
  codeRefused: 'Este código es incorrecto o ya venció. Pide uno nuevo en la aplicación.',
  continue: 'Continuar',
  untitledModel: 'Modelo sin nombre',
  dropFile: 'Suelta el archivo aquí o haz clic para elegirlo',
  formats: `IFC, GLB, glTF (en un ZIP con sus texturas) o USDZ, hasta ${maxSizeMb} MB`,
  uploading: 'Subiendo',
  received: 'Recibimos el archivo. Continúa en la aplicación, donde la casa aparecerá en un momento.',
  tooLarge: `Este archivo supera los ${maxSizeMb} MB. Expórtalo de nuevo sin muebles, árboles ni terreno.`,
  failed: 'La subida no terminó. Revisa tu conexión y vuelve a elegir el archivo.',
  exportHelp:
    'Desde Revit o ArchiCAD, exporta en IFC. Desde SketchUp o Blender, exporta en GLB. Incluye el techo; nosotros nos ocupamos de las unidades y del terreno.',
};

export const uploadPageText: Record<Language, typeof en> = { en, es };
