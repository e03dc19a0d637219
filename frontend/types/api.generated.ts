// Generated from backend/openapi.json by `npm run api:generate --prefix backend`.

export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the signed-in user's account, projects and files, and erase their quote requests */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change the signed-in user's name, phone or language */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the data stored about the signed-in user */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cast/pairings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give a TV a pairing code and its channel */
        post: operations["createCastPairing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cast/pairings/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a TV's pairing code for its channel, once */
        post: operations["claimCastPairing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the published models of active companies */
        get: operations["listModels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/currencies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the catalog's currencies with their price ranges */
        get: operations["listCurrencies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a published model of an active company */
        get: operations["getModel"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/near": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active companies that serve a point */
        get: operations["listNearbyCompanies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an active company */
        get: operations["getCompany"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the bundled regions and towns */
        get: operations["listPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/regions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to 1,000 region outlines in a map's viewport, simplified to its size */
        get: operations["listRegions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/regions/outline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the outline of a bundled region */
        get: operations["getRegionByName"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/regions/at": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the bundled region of a point */
        get: operations["getRegionAtPoint"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the revision and media ids of each of the user's projects */
        get: operations["listProjects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a project; 410 when it was deleted */
        get: operations["getProject"];
        /** Create or replace a project; 409 after an edit by another writer, 410 when it was deleted */
        put: operations["saveProject"];
        post?: never;
        /** Delete a project with its media and files */
        delete: operations["deleteProject"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a photo, video, thumbnail or reference photo to a project; a repeat changes nothing */
        post: operations["uploadMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a media file, or a range of it */
        get: operations["downloadMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a photo or video with its file */
        delete: operations["deleteMedia"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell which sign-in providers are configured */
        get: operations["getSignInProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a sign-in code by e-mail */
        post: operations["startEmailSignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an e-mail code for a session, creating the account if needed */
        post: operations["verifyEmailSignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a Google ID token for a session */
        post: operations["signInWithGoogle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an Apple credential for a session */
        post: operations["signInWithApple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke the current session */
        delete: operations["signOut"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's requests, newest first */
        get: operations["listOwnQuotes"];
        put?: never;
        /** Send a quote request to a model's company */
        post: operations["createQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Withdraw a request as its buyer, or mark it contacted or closed as its company */
        patch: operations["changeQuoteStatus"];
        trace?: never;
    };
    "/company/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the requests addressed to the caller's company, newest first, without withdrawn ones */
        get: operations["listCompanyQuotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/quotes/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the company's unread requests, and its requests for each model */
        get: operations["getInboxSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/quotes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a request addressed to the caller's company, and mark it as read */
        get: operations["readCompanyQuote"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's company, if any, and the invitations addressed to the caller */
        get: operations["getMembership"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the profile; a new name waits for approval, and a rejected application is submitted again */
        put: operations["saveCompanyProfile"];
        /** Apply for a company, with the caller as its first member */
        post: operations["applyForCompany"];
        /** Delete a company that was never approved, with its drafts */
        delete: operations["withdrawApplication"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/logo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the company's logo */
        post: operations["uploadLogo"];
        /** Remove the company's logo */
        delete: operations["removeLogo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/regions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's service regions with their outlines */
        get: operations["listServiceRegions"];
        put?: never;
        /** Add a bundled region by name, or a drawn polygon */
        post: operations["addServiceRegion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/regions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a service region with a drawn polygon */
        put: operations["redrawServiceRegion"];
        post?: never;
        /** Remove a service region */
        delete: operations["removeServiceRegion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/team": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's members and open invitations */
        get: operations["getTeam"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite an e-mail address to the company */
        post: operations["inviteColleague"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke an invitation that the company sent */
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member, or leave the company; refused for the last member */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}/acceptance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join the company that invited the caller */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline an invitation addressed to the caller */
        delete: operations["declineInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the company's models in every status, newest first */
        get: operations["listCompanyModels"];
        put?: never;
        /** Start an empty draft */
        post: operations["createDraft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a model's draft, import progress and publishing problems */
        get: operations["readEditorModel"];
        put?: never;
        post?: never;
        /** Delete a model that was never published */
        delete: operations["deleteDraftModel"];
        options?: never;
        head?: never;
        /** Change some of the draft's specs */
        patch: operations["updateSpecs"];
        trace?: never;
    };
    "/company/models/{id}/draft": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Return the draft to the published values */
        delete: operations["discardChanges"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a 3D file and start its import */
        post: operations["uploadModelFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/upload-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a short-lived link to a page that accepts this model's 3D file */
        post: operations["createUploadLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import the stored 3D file again with these options */
        post: operations["reimportModelFile"];
        /** Abandon a running or failed import and keep the previous version */
        delete: operations["dismissImport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Append an image to the draft */
        post: operations["addModelImage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/images/{imageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove an image from the draft */
        delete: operations["removeModelImage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/cover/{imageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Move an image to the front */
        put: operations["setCoverImage"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Use an uploaded floor plan instead of the generated one */
        post: operations["uploadPlan"];
        /** Return to the generated floor plan */
        delete: operations["removePlan"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/publication": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish the draft; refused while it has publishing problems */
        post: operations["publishModel"];
        /** Take the model out of the catalog */
        delete: operations["archiveModel"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/models/{id}/price-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give the published price a new date */
        post: operations["confirmPrice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        UserChanges: {
            displayName?: string;
            phone?: string | null;
            language?: components["schemas"]["Language"];
        };
        /** @enum {string} */
        Language: "en" | "es";
        /**
         * @description Sorting by price groups the models by currency
         * @enum {string}
         */
        ModelSort: "newest" | "priceAsc" | "priceDesc" | "areaAsc" | "areaDesc";
        ProjectInput: {
            lat: number;
            lng: number;
            name: string;
            plotLabel: string;
            timeZone: string;
            plotWidthM: number;
            plotDepthM: number;
            plotHeadingDeg: number;
            headingDeg: number;
            offsetX: number;
            offsetZ: number;
            elevationM: number;
            pool: components["schemas"]["Pool"] | null;
            anchor: {
                [key: string]: unknown;
            } | null;
            /** Format: uuid */
            modelVersionId: string;
            /** @description A media id, which may be uploaded afterwards */
            thumbnailId: string | null;
            /** @description A media id, which may be uploaded afterwards */
            referencePhotoId: string | null;
            model: {
                /** Format: uuid */
                id: string;
                name: string;
                company: components["schemas"]["Company"];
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
                description: string;
                images: components["schemas"]["ModelImage"][];
                roofType: components["schemas"]["RoofType"];
                eaveDepthM: number;
                footprintWidthM: number;
                footprintDepthM: number;
                stages: components["schemas"]["ModelStage"][];
                /** @description The company's own plan, or else the generated plan of the lowest floor */
                planImageUrl: string;
            };
            /** @description The revision that the edit started from; 0 for a new project */
            baseRevision: number;
            /**
             * Format: uuid
             * @description Identifies the phone's copy, so that it never conflicts with its own edits
             */
            writerId: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Increases with each edit of the same writer
             */
            updatedAt: string;
        };
        Pool: {
            lengthM: number;
            widthM: number;
            depthM: number;
            offsetX: number;
            offsetZ: number;
            rotationDeg: number;
        };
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
        /** @enum {string} */
        MediaType: "photo" | "video" | "thumbnail" | "referencePhoto";
        NewQuote: {
            /**
             * Format: uuid
             * @description Chosen by the app. Repeating a request with the same id creates nothing.
             */
            id: string;
            /** Format: uuid */
            modelId: string;
            projectId?: string | null;
            name: string;
            /** Format: email */
            email: string;
            phone?: string | null;
            regionLabel: string;
            startMonth: string;
            /** @default  */
            message?: string;
            projectSummary?: {
                plotWidthM: number;
                plotDepthM: number;
                headingDeg: number;
                pool: {
                    lengthM: number;
                    widthM: number;
                    depthM: number;
                } | null;
            } | null;
            /** @description Defaults to the model's current price */
            seenPrice?: {
                price: number;
                /** @description ISO 4217; Chile's UF is CLF */
                currency: string;
                priceScope: components["schemas"]["PriceScope"];
                /** Format: date */
                priceDate: string;
            };
            /** Format: date-time */
            consentAt: string;
            /** @enum {string} */
            consentTextVersion: "v1";
        };
        CompanyInput: {
            name: string;
            description: string;
            contactPhone: string | null;
            website: string | null;
        };
        DrawnRegionInput: {
            name: string;
            /** @description The last does not repeat the first */
            vertices: {
                lat: number;
                lng: number;
            }[];
        };
        ModelSpecsPatch: {
            name?: string;
            description?: string;
            areaM2?: number | null;
            bedrooms?: number | null;
            bathrooms?: number | null;
            floors?: number | null;
            footprintWidthM?: number | null;
            footprintDepthM?: number | null;
            roofType?: components["schemas"]["RoofType"] | null;
            eaveDepthM?: number | null;
            price?: number | null;
            currency?: string | null;
            priceScope?: components["schemas"]["PriceScope"] | null;
            priceDate?: string | null;
            /** @description A stage without a name keeps the standard one */
            stageNames?: {
                [key: string]: string;
            };
        };
        ModelAdjustments: {
            unit?: components["schemas"]["LengthUnit"];
            /** @enum {string} */
            upAxis?: "y" | "z";
            /** @enum {string} */
            frontSide?: "+z" | "+x" | "-z" | "-x";
            groundLevelM?: number;
            stageByGroupName?: {
                [key: string]: components["schemas"]["Stage"];
            };
            terracePolygon?: components["schemas"]["GroundPoint"][] | null;
        };
        /** @enum {string} */
        LengthUnit: "m" | "cm" | "mm" | "in" | "ft";
        GroundPoint: {
            x: number;
            z: number;
        };
        User: {
            /** Format: uuid */
            id: string;
            /** @description Empty until the user or a provider gives one */
            displayName: string;
            email: string;
            phone: string | null;
            language: components["schemas"]["Language"];
            /** @enum {string} */
            role: "dreamer" | "companyMember";
            companyId: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        ApiError: {
            code: string;
            message: string;
            /** @description An error code for each invalid field */
            fields?: {
                [key: string]: string;
            };
            /** @description Values that belong to the code, such as attemptsLeft */
            details?: {
                [key: string]: string | number;
            };
        };
        AccountExport: {
            /** Format: date-time */
            exportedAt: string;
            user: components["schemas"]["User"];
            signInProviders: {
                /** @enum {string} */
                provider: "google" | "apple";
                subject: string;
            }[];
            quoteRequests: components["schemas"]["Quote"][];
            projects: components["schemas"]["Project"][];
            searches: {
                filters: unknown;
                /** Format: date-time */
                createdAt: string;
            }[];
        };
        Quote: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["QuoteStatus"];
            /** @description Null after the model is deleted */
            modelId: string | null;
            modelName: string;
            price: number;
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            priceScope: components["schemas"]["PriceScope"];
            /** Format: date */
            priceDate: string;
            /** @description This and the other personal fields are null once they are erased */
            name: string | null;
            email: string | null;
            phone: string | null;
            regionLabel: string | null;
            startMonth: string | null;
            message: string | null;
            projectSummary: components["schemas"]["ProjectSummary"] | null;
            /** Format: date-time */
            consentAt: string;
            /** Format: date-time */
            createdAt: string;
            contactedAt: string | null;
            closedAt: string | null;
            /** Format: uuid */
            companyId: string;
            companyName: string;
            coverImage: components["schemas"]["ModelImageOutput"] | null;
            projectId: string | null;
            /** @enum {string} */
            consentTextVersion: "v1";
            hasProjectSummaryConsent: boolean;
            withdrawnAt: string | null;
        };
        /** @enum {string} */
        QuoteStatus: "sent" | "contacted" | "closed" | "withdrawn";
        ProjectSummary: {
            plotWidthM: number;
            plotDepthM: number;
            headingDeg: number;
            pool: {
                lengthM: number;
                widthM: number;
                depthM: number;
            } | null;
        };
        Project: {
            lat: number;
            lng: number;
            name: string;
            plotLabel: string;
            timeZone: string;
            plotWidthM: number;
            plotDepthM: number;
            plotHeadingDeg: number;
            headingDeg: number;
            offsetX: number;
            offsetZ: number;
            elevationM: number;
            pool: components["schemas"]["PoolOutput"] | null;
            anchor: {
                [key: string]: unknown;
            } | null;
            /** Format: uuid */
            modelVersionId: string;
            /** @description A media id, which may be uploaded afterwards */
            thumbnailId: string | null;
            /** @description A media id, which may be uploaded afterwards */
            referencePhotoId: string | null;
            /** Format: uuid */
            id: string;
            revision: number;
            model: components["schemas"]["ModelDetail"];
            /** @description Oldest first, including the thumbnail and the reference photo */
            media: components["schemas"]["Media"][];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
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
            version: components["schemas"]["ModelVersion"];
        };
        ModelVersion: {
            /** Format: uuid */
            id: string;
            modelFileUrl: string;
            glassFileUrl: string | null;
            /** @description The shade description, from which the app calculates hours of sun */
            shadeFileUrl: string;
            /** @description One for each floor, lowest first */
            planImageUrls: string[];
            /** @description Both GLB files and the shade file, not gzipped */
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
            roofType: ("gable" | "hip" | "flat" | "shed") | null;
            groundLevelM: number;
            floorCount: number;
            footprintPolygon: components["schemas"]["GroundPointOutput"][];
            terracePolygon: components["schemas"]["GroundPointOutput"][] | null;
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
        Floor: {
            elevationM: number;
            outlinePolygon: components["schemas"]["GroundPointOutput"][];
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
            polygon: components["schemas"]["GroundPointOutput"][];
            areaM2: number;
        };
        WallSegment: {
            start: components["schemas"]["GroundPointOutput"];
            end: components["schemas"]["GroundPointOutput"];
        };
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
        Media: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["MediaType"];
            /** @description Requires the owner's session */
            url: string;
            mimeType: string;
            durationS: number | null;
            /** Format: date-time */
            createdAt: string;
        };
        CastPairing: {
            code: string;
            /** Format: uuid */
            channelId: string;
            expiresInS: number;
        };
        CastChannel: {
            /** Format: uuid */
            channelId: string;
        };
        ModelPage: {
            items: components["schemas"]["ModelSummary"][];
            nextCursor: string | null;
            /** @description Counting stops at 1,000 */
            resultCount: number;
            /** @description True when more models match than resultCount says */
            isResultCountCapped: boolean;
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
            coverImage: components["schemas"]["ModelImageOutput"];
        };
        CatalogCurrency: {
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            minPrice: number;
            maxPrice: number;
        };
        NearbyCompanyPage: {
            items: components["schemas"]["NearbyCompany"][];
            nextCursor: string | null;
            outlines: components["schemas"]["RegionOutline"][];
        };
        NearbyCompany: {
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
        CompanyProfile: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            description: string;
            serviceRegions: components["schemas"]["RegionOutput"][];
            /** @description The service regions that can be drawn */
            outlines: components["schemas"]["RegionOutline"][];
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
        ProjectPage: {
            items: components["schemas"]["ProjectRevision"][];
            nextCursor: string | null;
        };
        ProjectRevision: {
            /** Format: uuid */
            id: string;
            name: string;
            revision: number;
            mediaIds: string[];
        };
        SignInProviders: {
            google: boolean;
            apple: boolean;
        };
        EmailChallenge: {
            /** @description Also printed in the message, to tell it from earlier ones */
            reference: string;
            resendAfterS: number;
        };
        SignInResult: {
            token: string;
            user: components["schemas"]["User"];
        };
        QuotePage: {
            items: components["schemas"]["Quote"][];
            nextCursor: string | null;
        };
        QuoteState: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["QuoteStatus"];
        };
        CompanyQuotePage: {
            items: components["schemas"]["CompanyQuote"][];
            nextCursor: string | null;
        };
        CompanyQuote: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["QuoteStatus"];
            /** @description Null after the model is deleted */
            modelId: string | null;
            modelName: string;
            price: number;
            /** @description ISO 4217; Chile's UF is CLF */
            currency: string;
            priceScope: components["schemas"]["PriceScope"];
            /** Format: date */
            priceDate: string;
            /** @description This and the other personal fields are null once they are erased */
            name: string | null;
            email: string | null;
            phone: string | null;
            regionLabel: string | null;
            startMonth: string | null;
            message: string | null;
            projectSummary: components["schemas"]["ProjectSummary"] | null;
            /** Format: date-time */
            consentAt: string;
            /** Format: date-time */
            createdAt: string;
            readAt: string | null;
            contactedAt: string | null;
            closedAt: string | null;
        };
        InboxSummary: {
            unreadCount: number;
            requestCounts: {
                /** Format: uuid */
                modelId: string;
                requestCount: number;
            }[];
        };
        Membership: {
            company: components["schemas"]["ConsoleCompany"] | null;
            /** @description Addressed to the caller */
            invitations: {
                /** Format: uuid */
                id: string;
                companyName: string;
            }[];
        };
        ConsoleCompany: {
            /** Format: uuid */
            id: string;
            name: string;
            pendingName: string | null;
            description: string;
            contactPhone: string | null;
            website: string | null;
            logoUrl: string | null;
            standing: components["schemas"]["CompanyStanding"];
            /** @description The admin's reason for a rejection or suspension */
            statusNote: string | null;
            paidUntil: string | null;
            regionCount: number;
        };
        /** @enum {string} */
        CompanyStanding: "pending" | "rejected" | "listed" | "lapsed" | "suspended";
        ConsoleRegion: {
            /** Format: uuid */
            id: string;
            countryCode: string;
            adminName: string;
            /** @description Only for a drawn region */
            vertices: {
                lat: number;
                lng: number;
            }[] | null;
            outline: components["schemas"]["RegionOutline"] | null;
        };
        Team: {
            members: {
                /** Format: uuid */
                id: string;
                displayName: string;
                email: string;
            }[];
            invitations: {
                /** Format: uuid */
                id: string;
                email: string;
                /** Format: date-time */
                expiresAt: string;
            }[];
        };
        /** @description The values that buyers see, or those of a draft */
        ConsoleModelSummary: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "draft" | "published" | "archived";
            hasUnpublishedChanges: boolean;
            takenDownReason: string | null;
            name: string;
            price: number | null;
            currency: string | null;
            priceDate: string | null;
            thumbnailUrl: string | null;
        };
        EditorModel: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "draft" | "published" | "archived";
            hasUnpublishedChanges: boolean;
            takenDownReason: string | null;
            specs: components["schemas"]["ModelSpecs"];
            images: components["schemas"]["EditorImage"][];
            /** @description Null while the generated plan is used */
            planImage: components["schemas"]["EditorImage"] | null;
            version: components["schemas"]["ModelVersion"] | null;
            latestImport: components["schemas"]["ModelImport"] | null;
            /** @description What prevents publishing */
            problems: ("companyNotListed" | "regionMissing" | "modelTakenDown" | "fileMissing" | "importInProgress" | "roofMissing" | "footprintMissing" | "footprintMismatch" | "nameMissing" | "areaMissing" | "roomCountsMissing" | "roofSpecsMissing" | "imageMissing" | "priceMissing" | "priceDateMissing" | "priceScopeMissing")[];
        };
        ModelSpecs: {
            name: string;
            description: string;
            areaM2: number | null;
            bedrooms: number | null;
            bathrooms: number | null;
            floors: number | null;
            footprintWidthM: number | null;
            footprintDepthM: number | null;
            roofType: components["schemas"]["RoofType"] | null;
            eaveDepthM: number | null;
            price: number | null;
            currency: string | null;
            priceScope: components["schemas"]["PriceScope"] | null;
            priceDate: string | null;
            /** @description A stage without a name keeps the standard one */
            stageNames: {
                [key: string]: string;
            };
        };
        EditorImage: {
            url: string;
            thumbnailUrl: string;
            blurhash: string;
            /** Format: uuid */
            id: string;
        };
        ModelImport: {
            /** Format: uuid */
            id: string;
            fileName: string;
            /** @enum {string} */
            status: "queued" | "running" | "succeeded" | "failed";
            step: components["schemas"]["ImportStep"] | null;
            /** @description From 0 to 1 */
            progress: number;
            options: components["schemas"]["ImportOptions"];
            error: components["schemas"]["ImportFailure"] | null;
        };
        /** @enum {string} */
        ImportStep: "reading" | "normalizing" | "deriving" | "optimizing" | "writing";
        ImportOptions: {
            declaredFootprint?: {
                widthM: number;
                depthM: number;
            };
            unit?: components["schemas"]["LengthUnit"];
            /** @enum {string} */
            upAxis?: "y" | "z";
            /** @enum {string} */
            frontSide?: "+z" | "+x" | "-z" | "-x";
            groundLevelM?: number;
            stageByGroupName?: {
                [key: string]: components["schemas"]["Stage"];
            };
            terracePolygon?: components["schemas"]["GroundPointOutput"][] | null;
        };
        ImportFailure: {
            code: components["schemas"]["ImportErrorCode"];
            parameters: {
                [key: string]: string | number;
            };
        };
        /** @enum {string} */
        ImportErrorCode: "fileTooLarge" | "archiveTooLarge" | "tooManyTriangles" | "imageTooLarge" | "unsupportedFormat" | "nativeFormat" | "unsupportedExtension" | "corruptFile" | "missingFile" | "noModelInArchive" | "severalModelsInArchive" | "noGeometry" | "unitUnknown" | "noUnitMatches" | "implausibleSize" | "tooDetailed" | "timeout" | "outOfMemory" | "internalError";
        UploadLink: {
            url: string;
            /** @description The page that asks for `code` */
            pageUrl: string;
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        ModelImageOutput: {
            url: string;
            thumbnailUrl: string;
            blurhash: string;
        };
        PoolOutput: {
            lengthM: number;
            widthM: number;
            depthM: number;
            offsetX: number;
            offsetZ: number;
            rotationDeg: number;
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
        ModelStageOutput: {
            name: string;
            meshGroup: components["schemas"]["Stage"];
        };
        GroundPointOutput: {
            x: number;
            z: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserChanges"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createCastPairing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CastPairing"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    claimCastPairing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CastChannel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listModels: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Prefixes of words in the model's or company's name */
                q?: string;
                minAreaM2?: number;
                maxAreaM2?: number;
                bedrooms?: number;
                minBedrooms?: number;
                currency?: string;
                minPrice?: number;
                maxPrice?: number;
                lat?: number;
                lng?: number;
                companyId?: string;
                /** @description Up to 200 model ids, separated by commas */
                ids?: string;
                sort?: components["schemas"]["ModelSort"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModelPage"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listCurrencies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CatalogCurrency"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModelDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listNearbyCompanies: {
        parameters: {
            query: {
                lat: number;
                lng: number;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NearbyCompanyPage"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyProfile"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listPlaces: {
        parameters: {
            query: {
                q: string;
                type?: "region" | "town";
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Place"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listRegions: {
        parameters: {
            query: {
                west: number;
                south: number;
                east: number;
                north: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RegionOutline"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getRegionByName: {
        parameters: {
            query: {
                countryCode: string;
                adminName: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegionOutline"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getRegionAtPoint: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        region: components["schemas"]["RegionOutline"] | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listProjects: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProjectPage"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Project"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    saveProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Project"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteProject: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    uploadMedia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    projectId: string;
                    type: components["schemas"]["MediaType"];
                    /** @description Used when the video states no duration */
                    durationS?: number;
                    /** Format: date-time */
                    createdAt: string;
                    /**
                     * Format: binary
                     * @description At most 209715200 bytes
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Media"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    downloadMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getSignInProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInProviders"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    startEmailSignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** @description Defaults to the Accept-Language header */
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmailChallenge"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    verifyEmailSignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** @description Defaults to the Accept-Language header */
                    language?: components["schemas"]["Language"];
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signInWithGoogle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    idToken: string;
                    /** @description A code from /auth/email/start; needed once, after the error emailConfirmationRequired */
                    emailCode?: string;
                    /** @description Defaults to the Accept-Language header */
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    identityToken: string;
                    authorizationCode: string;
                    /** @description The value whose SHA-256 hash, in hex, was given to Apple */
                    nonce: string;
                    /** @description Apple gives the name to the app only, and only once */
                    displayName?: string;
                    /** @description Defaults to the Accept-Language header */
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listOwnQuotes: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                modelId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuotePage"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewQuote"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    changeQuoteStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * @description The buyer withdraws; the company does the rest
                     * @enum {string}
                     */
                    status: "withdrawn" | "contacted" | "closed";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuoteState"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listCompanyQuotes: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                modelId?: string;
                status?: "sent" | "contacted" | "closed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyQuotePage"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getInboxSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxSummary"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    readCompanyQuote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyQuote"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getMembership: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    saveCompanyProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleCompany"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    applyForCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleCompany"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    withdrawApplication: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    uploadLogo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 26214400 bytes
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleCompany"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removeLogo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsoleCompany"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listServiceRegions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ConsoleRegion"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    addServiceRegion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    countryCode: string;
                    adminName: string;
                } | components["schemas"]["DrawnRegionInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    redrawServiceRegion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DrawnRegionInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removeServiceRegion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getTeam: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    inviteColleague: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    declineInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listCompanyModels: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ConsoleModelSummary"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createDraft: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    readEditorModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteDraftModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateSpecs: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ModelSpecsPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    discardChanges: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    uploadModelFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** @description Replaces the file part's name, which a phone's picker can change */
                    fileName?: string;
                    /**
                     * Format: binary
                     * @description At most 200000000 bytes
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createUploadLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadLink"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    reimportModelFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ModelAdjustments"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    dismissImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    addModelImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 26214400 bytes
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removeModelImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                imageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    setCoverImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                imageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    uploadPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 26214400 bytes
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removePlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    publishModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    archiveModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    confirmPrice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: date
                     * @description Today, on the member's calendar
                     */
                    priceDate: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditorModel"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
}
