name: A shared link opens the closed app, and another user remixes the design
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- runFlow: ../_shared/start-text-design.yaml
- runFlow: ../_shared/publish-design.yaml
- scrollUntilVisible:
    element:
      id: design-button-share
    centerElement: true
- tapOn:
    id: design-button-share
- scrollUntilVisible:
    element:
      id: share-button-copy
- copyTextFrom: .*/d/.*
- evalScript: ${output.designId = maestro.copiedText.split('/d/')[1]}
- runFlow: ../_shared/sign-up.yaml
- stopApp
- openLink: inkloom://d/${output.designId}
# iOS asks once before it opens the app.
- tapOn:
    text: Open
    optional: true
- assertVisible:
    id: design-button-order
- scrollUntilVisible:
    element:
      id: design-button-remix
    centerElement: true
- tapOn:
    id: design-button-remix
- assertVisible:
    id: editor-canvas-layer
