<resources>
    <color name="navy">#0A3D62</color>
    <color name="accent">#007C8C</color>
</resources>
