name: Android back closes the dialog, then the selection, then the editor
appId: com.inkloom.app
tags:
  - android
---
- runFlow: ../_shared/sign-up.yaml
- runFlow: ../_shared/start-text-design.yaml
- tapOn: Save
- assertVisible:
    id: save-input-title
- back
- assertVisible: Edit text
- back
- assertVisible: Add photo
- back
- assertVisible:
    id: create-draft-continue
