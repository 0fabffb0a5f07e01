name: A library photo with an effect is saved
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- tapOn:
    id: navigation-tab-create
- tapOn:
    id: create-source-library
- tapOn:
    id: library-input-search
- inputText: hibiscus
- tapOn: Red hibiscus
- tapOn: Effects
- tapOn: Lagoon
- tapOn: Adjust
- tapOn: Heart
- runFlow: ../_shared/publish-design.yaml
