export const importMessages = {
  units: {
    m: 'Metres',
    cm: 'Centimetres',
    mm: 'Millimetres',
    in: 'Inches',
    ft: 'Feet',
  },
  steps: {
    queued: 'Waiting to start',
    reading: 'Reading the file',
    normalizing: 'Finding its size and position',
    deriving: 'Finding walls, rooms and roof',
    optimizing: 'Making it light for phones',
    writing: 'Drawing the plans',
  },
  corrections: {
    unitConverted: 'The file was in {{unit}}. We converted it to metres.',
    upAxisConverted: 'The house was lying on its side. We stood it upright.',
    squaredToAxes: 'We turned the house {{angleDeg}}° so that its walls are square.',
    centered: 'We centred the house, which was {{distanceM}} m from the middle.',
    groundLevelSet: 'We moved the house {{offsetM}} m so that it stands on the ground.',
    terrainRemoved: 'We removed the terrain, since buyers bring their own plot.',
    strayPartsRemoved: 'We removed loose parts away from the house ({{partCount}}).',
    materialsRepaired: 'We repaired materials that would have looked wrong on a phone ({{materialCount}}).',
    texturesResized: 'We made textures smaller so that they load fast ({{textureCount}}).',
    geometrySimplified: 'We simplified fine detail so that it loads fast. The size is unchanged.',
  },
  warnings: {
    roofMissing:
      'We found no roof. Export the file again with the roof visible; it can’t be published without one.',
    textureNotDecoded:
      'We couldn’t read the texture “{{textureName}}”, so it shows as a plain colour. PNG and JPEG work.',
    footprintMismatch:
      'The file measures {{measuredWidthM}} × {{measuredDepthM}} m, and you declared {{declaredWidthM}} × {{declaredDepthM}} m.',
  },
  errors: {
    fileTooLarge:
      'The file is larger than {{limitMb}} MB. Export it again without furniture, trees or terrain.',
    archiveTooLarge:
      'The ZIP holds more than {{limitMb}} MB or {{limitFileCount}} files. Include only the model and its textures.',
    tooManyTriangles:
      'The model has more than {{limit}} triangles. Export it with less detail, or without furniture and plants.',
    imageTooLarge:
      'The texture “{{textureName}}” is larger than {{limitMegapixels}} megapixels. Make it smaller and export again.',
    unsupportedFormat: 'This is not a 3D file that we can read. Export the house as IFC, GLB or USDZ.',
    nativeFormat: 'This is a {{application}} file. Open it there and export it as {{exportFormat}}.',
    unsupportedExtension:
      'The file needs {{extension}}, which we can’t read. Export it again without compression.',
    corruptFile: 'The {{format}} file is damaged or incomplete. Export it again and upload the new copy.',
    missingFile: 'The model needs “{{fileName}}”. Put all its files in one ZIP, or export it as GLB.',
    noModelInArchive: 'The ZIP holds no IFC, GLB or glTF file.',
    severalModelsInArchive: 'The ZIP holds several models ({{fileNames}}). Keep only one.',
    noGeometry: 'The file has no 3D shapes. Export it from a 3D view with the whole house visible.',
    unitUnknown:
      'The house measures {{width}} × {{depth}} in the file, but we can’t tell in which unit. Choose it, or enter the width and depth above.',
    noUnitMatches:
      'The house measures {{width}} × {{depth}} in the file, which is not {{declaredWidthM}} × {{declaredDepthM}} m in any unit. Correct the size above, or choose the unit.',
    implausibleSize:
      'It comes out {{widthM}} × {{depthM}} m and {{heightM}} m high, which is not the size of a house. Choose another unit.',
    tooDetailed:
      'Even simplified, the model is too heavy for a phone. Export it without furniture and plants.',
    timeout: 'The file took too long to prepare. Export it with less detail.',
    outOfMemory: 'The file is too complex to prepare. Export it with less detail.',
    internalError: 'Something went wrong on our side. Try again, or export the house in another format.',
  },
};
