# Starts on a tab, and ends in the editor with the text "Trail crew" selected.
appId: com.inkloom.app
---
- tapOn:
    id: navigation-tab-create
- tapOn:
    id: create-source-text
- assertVisible: Return starts a new line. Emoji work too.
- inputText: Trail crew
- tapOn: Done
- assertVisible:
    id: editor-canvas-layer
