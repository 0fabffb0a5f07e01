name: The session survives a restart
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- launchApp
- tapOn:
    id: navigation-tab-profile
- assertVisible:
    id: profile-button-edit
