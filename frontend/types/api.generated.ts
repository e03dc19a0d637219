// Generated from backend/openapi.json by `npm run api:generate --prefix backend`.

export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Company: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["Region"][];
        };
        Region: {
            countryCode: string;
            adminName: string;
            bbox: [
                number,
                number,
                number,
                number
            ] | null;
        };
        /** @enum {string} */
        PriceScope: "kit" | "assembled" | "turnkey";
        ModelImage: {
            url: string;
            thumbnailUrl: string;
            blurhash: string;
        };
        /** @enum {string} */
        RoofType: "gable" | "hip" | "flat" | "shed";
        ModelStage: {
            name: string;
            meshGroup: components["schemas"]["Stage"];
        };
        /** @enum {string} */
        Stage: "foundation" | "structure" | "roof" | "finishes";
        ModelVersion: {
            /** Format: uuid */
            id: string;
            modelFileUrl: string;
            glassFileUrl: string | null;
            /** @description One for each floor, lowest first */
            planImageUrls: string[];
            /** @description Both GLB files, not gzipped */
            fileSizeBytes: number;
            manifest: components["schemas"]["ModelManifest"];
        };
        ModelManifest: {
            /** @constant */
            formatVersion: 1;
            footprintWidthM: number;
            footprintDepthM: number;
            heightM: number;
            eaveDepthM: number;
            floorCount: number;
            footprintPolygon: components["schemas"]["GroundPoint"][];
            terracePolygon: components["schemas"]["GroundPoint"][] | null;
            terraceElevationM: number;
            floors: components["schemas"]["Floor"][];
            hasGlass: boolean;
            unit: components["schemas"]["LengthUnit"];
            /** @enum {string} */
            upAxis: "y" | "z";
            /** @enum {string} */
            frontSide: "+z" | "+x" | "-z" | "-x";
            sourceGroups: components["schemas"]["SourceGroup"][];
            corrections: components["schemas"]["ImportCorrection"][];
            warnings: components["schemas"]["ImportWarning"][];
        };
        GroundPoint: {
            x: number;
            z: number;
        };
        Floor: {
            elevationM: number;
            outlinePolygon: components["schemas"]["GroundPoint"][];
            rooms: components["schemas"]["Room"][];
            wallSegments: components["schemas"]["WallSegment"][];
            planBounds: {
                minX: number;
                minZ: number;
                maxX: number;
                maxZ: number;
            };
        };
        Room: {
            name: string | null;
            polygon: components["schemas"]["GroundPoint"][];
            areaM2: number;
        };
        WallSegment: {
            start: components["schemas"]["GroundPoint"];
            end: components["schemas"]["GroundPoint"];
        };
        /** @enum {string} */
        LengthUnit: "m" | "cm" | "mm" | "in" | "ft";
        SourceGroup: {
            name: string;
            stage: components["schemas"]["Stage"];
            triangleCount: number;
        };
        ImportCorrection: {
            /** @enum {string} */
            code: "unitConverted" | "upAxisConverted" | "squaredToAxes" | "centered" | "groundLevelSet" | "terrainRemoved" | "strayPartsRemoved" | "materialsRepaired" | "texturesResized" | "geometrySimplified";
            parameters: {
                [key: string]: string | number;
            };
        };
        ImportWarning: {
            /** @enum {string} */
            code: "roofMissing" | "textureNotDecoded" | "footprintMismatch";
            parameters: {
                [key: string]: string | number;
            };
        };
        ModelSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            company: {
                /** Format: uuid */
                id: string;
                name: string;
            };
            areaM2: number;
            bedrooms: number;
            bathrooms: number;
            floors: number;
            price: number;
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            priceScope: components["schemas"]["PriceScope"];
            /** Format: date */
            priceDate: string;
            coverImage: components["schemas"]["ModelImage"];
        };
        RegionOutline: {
            countryCode: string;
            adminName: string;
            /** @description West, south, east, north. West exceeds east in a box across the antimeridian. */
            bbox: [
                number,
                number,
                number,
                number
            ];
            polygon: components["schemas"]["RegionGeometry"];
            /** @description A position for a marker or label */
            center: {
                lat: number;
                lng: number;
            };
        };
        RegionGeometry: {
            /** @constant */
            type: "Polygon";
            coordinates: [
                number,
                number
            ][][];
        } | {
            /** @constant */
            type: "MultiPolygon";
            coordinates: [
                number,
                number
            ][][][];
        };
        NearbyCompany: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["Region"][];
            modelCount: number;
            /** @description The index in the page's `outlines` of the region that holds the point */
            outlineIndex: number;
        };
        CompanyOutput: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["RegionOutput"][];
        };
        RegionOutput: {
            countryCode: string;
            adminName: string;
            bbox: [
                number,
                number,
                number,
                number
            ] | null;
        };
        ModelImageOutput: {
            url: string;
            thumbnailUrl: string;
            blurhash: string;
        };
        ModelStageOutput: {
            name: string;
            meshGroup: components["schemas"]["Stage"];
        };
        ModelVersionOutput: {
            /** Format: uuid */
            id: string;
            modelFileUrl: string;
            glassFileUrl: string | null;
            /** @description One for each floor, lowest first */
            planImageUrls: string[];
            /** @description Both GLB files, not gzipped */
            fileSizeBytes: number;
            manifest: components["schemas"]["ModelManifestOutput"];
        };
        ModelManifestOutput: {
            /** @constant */
            formatVersion: 1;
            footprintWidthM: number;
            footprintDepthM: number;
            heightM: number;
            eaveDepthM: number;
            floorCount: number;
            footprintPolygon: components["schemas"]["GroundPointOutput"][];
            terracePolygon: components["schemas"]["GroundPointOutput"][] | null;
            terraceElevationM: number;
            floors: components["schemas"]["FloorOutput"][];
            hasGlass: boolean;
            unit: components["schemas"]["LengthUnit"];
            /** @enum {string} */
            upAxis: "y" | "z";
            /** @enum {string} */
            frontSide: "+z" | "+x" | "-z" | "-x";
            sourceGroups: components["schemas"]["SourceGroupOutput"][];
            corrections: components["schemas"]["ImportCorrectionOutput"][];
            warnings: components["schemas"]["ImportWarningOutput"][];
        };
        GroundPointOutput: {
            x: number;
            z: number;
        };
        FloorOutput: {
            elevationM: number;
            outlinePolygon: components["schemas"]["GroundPointOutput"][];
            rooms: components["schemas"]["RoomOutput"][];
            wallSegments: components["schemas"]["WallSegmentOutput"][];
            planBounds: {
                minX: number;
                minZ: number;
                maxX: number;
                maxZ: number;
            };
        };
        RoomOutput: {
            name: string | null;
            polygon: components["schemas"]["GroundPointOutput"][];
            areaM2: number;
        };
        WallSegmentOutput: {
            start: components["schemas"]["GroundPointOutput"];
            end: components["schemas"]["GroundPointOutput"];
        };
        SourceGroupOutput: {
            name: string;
            stage: components["schemas"]["Stage"];
            triangleCount: number;
        };
        ImportCorrectionOutput: {
            /** @enum {string} */
            code: "unitConverted" | "upAxisConverted" | "squaredToAxes" | "centered" | "groundLevelSet" | "terrainRemoved" | "strayPartsRemoved" | "materialsRepaired" | "texturesResized" | "geometrySimplified";
            parameters: {
                [key: string]: string | number;
            };
        };
        ImportWarningOutput: {
            /** @enum {string} */
            code: "roofMissing" | "textureNotDecoded" | "footprintMismatch";
            parameters: {
                [key: string]: string | number;
            };
        };
        ModelSummaryOutput: {
            /** Format: uuid */
            id: string;
            name: string;
            company: {
                /** Format: uuid */
                id: string;
                name: string;
            };
            areaM2: number;
            bedrooms: number;
            bathrooms: number;
            floors: number;
            price: number;
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            priceScope: components["schemas"]["PriceScope"];
            /** Format: date */
            priceDate: string;
            coverImage: components["schemas"]["ModelImageOutput"];
        };
        RegionOutlineOutput: {
            countryCode: string;
            adminName: string;
            /** @description West, south, east, north. West exceeds east in a box across the antimeridian. */
            bbox: [
                number,
                number,
                number,
                number
            ];
            polygon: components["schemas"]["RegionGeometryOutput"];
            /** @description A position for a marker or label */
            center: {
                lat: number;
                lng: number;
            };
        };
        RegionGeometryOutput: {
            /** @constant */
            type: "Polygon";
            coordinates: [
                number,
                number
            ][][];
        } | {
            /** @constant */
            type: "MultiPolygon";
            coordinates: [
                number,
                number
            ][][][];
        };
        NearbyCompanyOutput: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["RegionOutput"][];
            modelCount: number;
            /** @description The index in the page's `outlines` of the region that holds the point */
            outlineIndex: number;
        };
        ModelDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            company: components["schemas"]["CompanyOutput"];
            areaM2: number;
            bedrooms: number;
            bathrooms: number;
            floors: number;
            price: number;
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            priceScope: components["schemas"]["PriceScope"];
            /** Format: date */
            priceDate: string;
            coverImage: components["schemas"]["ModelImageOutput"];
            description: string;
            images: components["schemas"]["ModelImageOutput"][];
            roofType: components["schemas"]["RoofType"];
            eaveDepthM: number;
            footprintWidthM: number;
            footprintDepthM: number;
            stages: components["schemas"]["ModelStageOutput"][];
            /** @description The company's own plan, or else the generated plan of the lowest floor */
            planImageUrl: string;
            version: components["schemas"]["ModelVersionOutput"];
        };
        ModelPage: {
            items: components["schemas"]["ModelSummaryOutput"][];
            nextCursor: string | null;
            /** @description Only on the first page. Counting stops at 1,000. */
            resultCount: number | null;
            /** @description True when more models match than resultCount says */
            isResultCountCapped: boolean;
        };
        /**
         * @description Sorting by price groups the models by currency
         * @enum {string}
         */
        ModelSort: "newest" | "priceAsc" | "priceDesc" | "areaAsc" | "areaDesc";
        CatalogCurrency: {
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            minPrice: number;
            maxPrice: number;
        };
        CompanyProfile: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["RegionOutput"][];
            /** @description The service regions that can be drawn */
            outlines: components["schemas"]["RegionOutlineOutput"][];
        };
        NearbyCompanyPage: {
            items: components["schemas"]["NearbyCompanyOutput"][];
            nextCursor: string | null;
            outlines: components["schemas"]["RegionOutlineOutput"][];
        };
        Place: {
            id: string;
            /** @enum {string} */
            type: "region" | "town";
            name: string;
            countryCode: string;
            /** @description A region's own name, or the name of a town's region */
            adminName: string | null;
            lat: number;
            lng: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
