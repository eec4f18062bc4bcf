<!-- These repeat core/palette.ts for the screens that Android draws itself. -->
<resources>
    <color name="brand">#1a66d9</color>
    <color name="accent">#1a66d9</color>
    <color name="background">#f6f8fc</color>
</resources>
