<resources>
    <color name="brand">#1C4A44</color>
    <color name="accent">#1D6A5F</color>
    <color name="icon_ground">#1C4A44</color>
</resources>
