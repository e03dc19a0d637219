export const importMessages = {
  units: {
    m: 'Metros',
    cm: 'Centímetros',
    mm: 'Milímetros',
    in: 'Pulgadas',
    ft: 'Pies',
  },
  steps: {
    queued: 'Esperando para empezar',
    reading: 'Leyendo el archivo',
    normalizing: 'Buscando su tamaño y posición',
    deriving: 'Buscando muros, espacios y techo',
    optimizing: 'Aligerándolo para el teléfono',
    writing: 'Dibujando los planos',
  },
  corrections: {
    unitConverted: 'El archivo estaba en {{unit}}. Lo convertimos a metros.',
    upAxisConverted: 'La casa estaba tumbada de lado. La enderezamos.',
    squaredToAxes: 'Giramos la casa {{angleDeg}}° para alinear sus muros.',
    centered: 'Centramos la casa, que estaba a {{distanceM}} m del centro.',
    groundLevelSet: 'Movimos la casa {{offsetM}} m para apoyarla en el suelo.',
    terrainRemoved: 'Quitamos el terreno, porque cada comprador usa el suyo.',
    strayPartsRemoved: 'Quitamos partes sueltas alejadas de la casa ({{partCount}}).',
    materialsRepaired: 'Reparamos materiales que se verían mal en un teléfono ({{materialCount}}).',
    texturesResized: 'Redujimos texturas para que carguen rápido ({{textureCount}}).',
    geometrySimplified: 'Simplificamos detalles finos para que cargue rápido. El tamaño no cambia.',
  },
  warnings: {
    roofMissing:
      'No encontramos el techo. Exporta el archivo de nuevo con el techo visible; no se puede publicar sin él.',
    textureNotDecoded:
      'No pudimos leer la textura «{{textureName}}», así que se ve como un color liso. Usa PNG o JPEG.',
    footprintMismatch:
      'El archivo mide {{measuredWidthM}} × {{measuredDepthM}} m y declaraste {{declaredWidthM}} × {{declaredDepthM}} m.',
  },
  errors: {
    fileTooLarge: 'El archivo supera los {{limitMb}} MB. Expórtalo de nuevo sin muebles, árboles ni terreno.',
    archiveTooLarge:
      'El ZIP contiene más de {{limitMb}} MB o {{limitFileCount}} archivos. Incluye solo el modelo y sus texturas.',
    tooManyTriangles:
      'El modelo tiene más de {{limit}} triángulos. Expórtalo con menos detalle o sin muebles ni vegetación.',
    imageTooLarge:
      'La textura «{{textureName}}» supera los {{limitMegapixels}} megapíxeles. Redúcela y exporta de nuevo.',
    unsupportedFormat: 'No es un archivo 3D que podamos leer. Exporta la casa en IFC, GLB o USDZ.',
    nativeFormat: 'Es un archivo de {{application}}. Ábrelo allí y expórtalo en {{exportFormat}}.',
    unsupportedExtension:
      'El archivo requiere {{extension}}, que no podemos leer. Expórtalo de nuevo sin compresión.',
    corruptFile: 'El archivo {{format}} está dañado o incompleto. Expórtalo de nuevo y sube la copia nueva.',
    missingFile: 'El modelo necesita «{{fileName}}». Pon todos sus archivos en un ZIP o expórtalo en GLB.',
    noModelInArchive: 'El ZIP no contiene ningún archivo IFC, GLB ni glTF.',
    severalModelsInArchive: 'El ZIP contiene varios modelos ({{fileNames}}). Deja solo uno.',
    noGeometry: 'El archivo no tiene formas 3D. Expórtalo desde una vista 3D con toda la casa visible.',
    unitUnknown:
      'La casa mide {{width}} × {{depth}} en el archivo, pero no sabemos en qué unidad. Elígela o escribe arriba el ancho y el fondo.',
    noUnitMatches:
      'La casa mide {{width}} × {{depth}} en el archivo, que no equivale a {{declaredWidthM}} × {{declaredDepthM}} m en ninguna unidad. Corrige arriba las medidas o elige la unidad.',
    implausibleSize:
      'Resulta de {{widthM}} × {{depthM}} m y {{heightM}} m de alto, que no es el tamaño de una casa. Elige otra unidad.',
    tooDetailed:
      'Incluso simplificado, el modelo es demasiado pesado para un teléfono. Expórtalo sin muebles ni vegetación.',
    timeout: 'El archivo tardó demasiado en prepararse. Expórtalo con menos detalle.',
    outOfMemory: 'El archivo es demasiado complejo. Expórtalo con menos detalle.',
    internalError: 'Algo falló de nuestro lado. Reintenta o exporta la casa en otro formato.',
  },
};
