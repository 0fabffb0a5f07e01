<!-- The names and values are those of src/theme/tokens.ts. -->
<resources>
    <color name="accent">#F0562D</color>
    <color name="screen">#FFFFFF</color>
    <color name="text">#1D1F23</color>
    <color name="tile">#F2EFEC</color>
</resources>
