/** A 6 x 5 m cabin in IFC4 and millimetres, with a site, a room and a roof made of a slab. `color` is sRGB, from 0 to 1. */
export function createIfcCabin(color = [0.9, 0.85, 0.8]): string {
  const lines: string[] = [];
  const addEntity = (entity: string) => `#${lines.push(`#${lines.length + 1}=${entity};`)}`;
  const createGuid = () => `'${String(lines.length).padStart(22, '0')}'`;
  const addPoint = (...coordinates: number[]) =>
    addEntity(`IFCCARTESIANPOINT((${coordinates.map((value) => value.toFixed(1)).join()}))`);

  const origin = addEntity(`IFCAXIS2PLACEMENT3D(${addPoint(0, 0, 0)},$,$)`);
  const context = addEntity(`IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-05,${origin},$)`);
  const units = addEntity(`IFCUNITASSIGNMENT((${addEntity('IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.)')}))`);
  addEntity(`IFCPROJECT(${createGuid()},$,'Cabin',$,$,$,$,(${context}),${units})`);
  const placement = addEntity(`IFCLOCALPLACEMENT($,${origin})`);
  const up = addEntity('IFCDIRECTION((0.,0.,1.))');
  const shading = addEntity(
    `IFCSURFACESTYLESHADING(${addEntity(`IFCCOLOURRGB($,${color.map((channel) => channel.toFixed(4)).join()})`)},0.)`,
  );
  const style = addEntity(`IFCSURFACESTYLE($,.BOTH.,(${shading}))`);

  const addBox = (type: string, min: number[], max: number[], trailingAttributes: string) => {
    const [width, depth, height] = max.map((value, axis) => (value - min[axis]).toFixed(1));
    const center = addPoint((min[0] + max[0]) / 2, (min[1] + max[1]) / 2, min[2]);
    const profileOrigin = addEntity(`IFCAXIS2PLACEMENT2D(${addPoint(0, 0)},$)`);
    const profile = addEntity(`IFCRECTANGLEPROFILEDEF(.AREA.,$,${profileOrigin},${width},${depth})`);
    const position = addEntity(`IFCAXIS2PLACEMENT3D(${center},$,$)`);
    const solid = addEntity(`IFCEXTRUDEDAREASOLID(${profile},${position},${up},${height})`);
    addEntity(`IFCSTYLEDITEM(${solid},(${style}),$)`);
    const body = addEntity(`IFCSHAPEREPRESENTATION(${context},'Body','SweptSolid',(${solid}))`);
    const shape = addEntity(`IFCPRODUCTDEFINITIONSHAPE($,$,(${body}))`);
    addEntity(`${type}(${createGuid()},$,'Element',$,$,${placement},${shape},${trailingAttributes})`);
  };
  addBox('IFCSITE', [-20000, -20000, -700], [20000, 20000, -200], '$,$,$,$,$,$,$');
  addBox('IFCSLAB', [0, 0, -200], [6000, 5000, 0], '$,.BASESLAB.');
  addBox('IFCWALL', [0, 0, 0], [6000, 200, 2600], '$,$');
  addBox('IFCWALL', [0, 4800, 0], [6000, 5000, 2600], '$,$');
  addBox('IFCWALL', [0, 200, 0], [200, 4800, 2600], '$,$');
  addBox('IFCWALL', [5800, 200, 0], [6000, 4800, 2600], '$,$');
  addBox('IFCSLAB', [-400, -400, 2600], [6400, 5400, 2800], '$,.ROOF.');
  addBox('IFCSPACE', [200, 200, 0], [5800, 4800, 2600], "'Studio',$,$,$");

  const header =
    "FILE_DESCRIPTION((''),'2;1');\nFILE_NAME('','',(''),(''),'','','');\nFILE_SCHEMA(('IFC4'));";
  return `ISO-10303-21;\nHEADER;\n${header}\nENDSEC;\nDATA;\n${lines.join('\n')}\nENDSEC;\nEND-ISO-10303-21;\n`;
}
