name: A camera photo is uploaded and saved
appId: com.inkloom.app
tags:
  - camera
---
- runFlow: ../_shared/sign-up.yaml
- tapOn:
    id: navigation-tab-create
- tapOn:
    id: create-source-camera
- tapOn:
    id: camera-button-capture
    enabled: true
- tapOn:
    id: camera-button-accept
- assertVisible:
    id: editor-canvas-layer
- runFlow: ../_shared/publish-design.yaml
