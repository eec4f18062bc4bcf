<resources>
    <color name="accent">#7cb4ff</color>
    <color name="background">#0f172a</color>
</resources>
