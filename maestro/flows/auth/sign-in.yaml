name: A user signs out and signs in again
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- tapOn:
    id: navigation-tab-profile
- tapOn:
    id: profile-button-menu
- tapOn: Sign out
- tapOn:
    id: auth-button-email
- tapOn:
    id: auth-input-email
- inputText: ${output.email}
- pressKey: Enter
- inputText: ${output.password}
- tapOn:
    id: auth-button-submit
- assertVisible:
    id: feed-screen
