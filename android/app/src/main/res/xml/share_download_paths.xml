<!--
  Replaces the directories that react-native-share may share from. Its own list omits the external
  cache, where react-native-view-shot writes when that has more free space.
-->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
