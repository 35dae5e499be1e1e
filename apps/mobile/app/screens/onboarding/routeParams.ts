export type OnboardingRouteParams = { Welcome: undefined; CreatePin: undefined }
