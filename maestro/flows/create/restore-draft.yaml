name: A draft survives a restart
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- runFlow: ../_shared/start-text-design.yaml
- launchApp
- tapOn:
    id: navigation-tab-create
- tapOn:
    id: create-draft-continue
- assertVisible:
    id: editor-canvas-layer
